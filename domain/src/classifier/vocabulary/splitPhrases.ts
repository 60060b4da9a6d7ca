/** Splits a comma-separated list, which may span lines. */
export function splitPhrases(list: string): string[] {
  return list.split(',').map((phrase) => phrase.trim());
}
