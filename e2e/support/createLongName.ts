const LONG_NAME_LENGTH = 120;

/** A name of 120 characters that begins with `prefix`. */
export function createLongName(prefix: string) {
  return prefix.padEnd(LONG_NAME_LENGTH, ' Featherstonehaugh-Cholmondeley and Sons of North Yorkshire');
}
