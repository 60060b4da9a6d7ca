import { addDays, isValid, parse, subYears } from 'date-fns';

// Day first, as UK systems write dates. A month-first date has the same year, so it is accepted too.
const DATE_FORMATS = [
  'd M yy',
  'd M yyyy',
  'yyyy M d',
  'd MMM yy',
  'd MMM yyyy',
  'M d yy',
  'M d yyyy',
  'MMM d yyyy',
  'MMM yy',
  'MMM yyyy',
  'M yyyy',
  'yyyyMMdd',
  'ddMMyyyy',
];

/** "2019", "2,019.00", or with the plate's age identifier, "2019 (69)". */
const YEAR = /^(\d),?(\d{3})(?:[.,]0+| ?\(\w\w?(?: reg)?\)|[ /]\d\d)?$/i;
const SPREADSHEET_DAY_NUMBER = /^[2-5]\d{4}$/;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

/** Reduces "Thu 14th March, 2019 09:30" to "14 Mar 2019". */
function normaliseDate(text: string): string {
  return text
    .replace(/[ T]\d\d?:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)/gi, '')
    .replace(/([a-z]{3})[a-z]*/gi, ' $1 ')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();
}

/** Reads a year or the year of a date. A two-digit year is at most next year. */
export function parseYear(text: string, today = new Date()): number | undefined {
  if (YEAR.test(text)) return Number(text.replace(YEAR, '$1$2'));
  if (SPREADSHEET_DAY_NUMBER.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text)).getFullYear();

  // date-fns places a two-digit year from 50 years before its reference date to 49 after.
  const referenceDate = subYears(today, 48);
  const dateText = normaliseDate(text);
  for (const format of DATE_FORMATS) {
    const date = parse(dateText, format, referenceDate);
    if (isValid(date)) return date.getFullYear();
  }
  return undefined;
}
