export function getEarlier(first: string, second: string): string {
  return first < second ? first : second;
}

export function getLater(first: string, second: string): string {
  return first > second ? first : second;
}

export function getElapsedMs(start: string, end: string): number {
  return Date.parse(end) - Date.parse(start);
}

export function addMs(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

/** Orders timestamps, dates and ids by code unit; `localeCompare` is far slower on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
