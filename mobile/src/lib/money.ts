const POUNDS_FORMAT = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });
const POUNDS_INPUT_FORMAT = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 2 });
const POUNDS_PATTERN = /^£?\s*(\d*|\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

export function formatPence(pence: number): string {
  return POUNDS_FORMAT.format(pence / 100);
}

/** The text that a money field starts with. */
export function formatPenceInput(pence: number | null): string {
  return pence === null ? '' : POUNDS_INPUT_FORMAT.format(pence / 100);
}

/** Accepts "45", "£45.5" and "1,200.00". Returns undefined for anything ambiguous, such as "1,20" or "1.234". */
export function parsePence(text: string): number | undefined {
  const [, pounds = '', pence = ''] = POUNDS_PATTERN.exec(text.trim()) ?? [];
  if (pounds === '' && pence === '') return undefined;
  return Number(pounds.replaceAll(',', '')) * 100 + Number(pence.padEnd(2, '0'));
}

/** Deleting a zero from "1,200.00" gives "1,20.00", which does not parse, so such an edit also drops the commas. */
export function removeMisplacedCommas(text: string, previousText: string): string {
  const wasGrouped = previousText.includes(',') && parsePence(previousText) !== undefined;
  return wasGrouped && parsePence(text) === undefined ? text.replaceAll(',', '') : text;
}
