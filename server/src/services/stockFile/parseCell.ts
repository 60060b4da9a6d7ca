import { MAX_NAME_LENGTH, registrationSchema, stockVehicleSchema, type StockField } from '@prepline/domain';
import { cellProblems } from './messages';
import { parseYear } from './parseYear';

type CellResult = { value: string | number | null } | { problem: string };

const PLACEHOLDER = /^(|[-–—?]+|n\/?a|null|none|unknown|tb[ac]|unreg(istered)?)$/i;
const SPREADSHEET_ERROR = /^#(#+|N\/A|[A-Z/0]+[!?])$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;
const REPLACEMENT_CHARACTER = '\uFFFD';
const WHOLE_NUMBER_WITH_DECIMALS = /^(\d+)[.,]00?$/;
const KILOMETRES = /kms?\b|kilomet/i;

/** Exports write `="0042"` or `'0042` to keep leading zeros. */
const TEXT_GUARD = /^="(.*)"$|^'(.*?)'?$/;

/** Each captures the whole miles. "41.260" and "41,26" match none, because they are ambiguous. */
const MILEAGE_FORMATS = [/^(\d+)(?:\.00?)?$/, /^(\d{4,})[.,]\d\d?$/, /^(\d{1,3}(?:[, '’]\d{3})+)(?:\.\d\d?)?$/];
const THOUSANDS_OF_MILES = /^(\d{1,3}(?:\.\d)?) ?k$/i;

/** A plate mixes letters and digits, unlike a heading such as "Leeds" or a count. The end of a VIN can be 8 digits. */
const PLAUSIBLE_REGISTRATION = /[A-Z]\d|\d[A-Z]|^\d{8}$/;

export function parseRegistration(text: string): string | undefined {
  const registration = registrationSchema.safeParse(text).data;
  return registration && PLAUSIBLE_REGISTRATION.test(registration) ? registration : undefined;
}

function parseMileage(text: string): number | undefined {
  const numberText = text.replace(/ ?(miles?|mls|mi)\.?$/i, '');
  const thousands = THOUSANDS_OF_MILES.exec(numberText)?.[1];
  if (thousands) return Math.round(Number(thousands) * 1000);
  const miles = MILEAGE_FORMATS.map((format) => format.exec(numberText)?.[1]).find(Boolean);
  return miles === undefined ? undefined : Number(miles.replace(/\D/g, ''));
}

function parseVehicleYear(text: string): number | undefined {
  const year = parseYear(text);
  return year !== undefined && year <= new Date().getFullYear() + 1 ? year : undefined;
}

export function parseCell(field: StockField, header: string, cell: string): CellResult {
  if (cell.length > MAX_NAME_LENGTH) return { problem: cellProblems.tooLong };
  const text = cell.replace(TEXT_GUARD, '$1$2');
  if (PLACEHOLDER.test(text)) return { value: null };
  if (text.includes(REPLACEMENT_CHARACTER)) return { problem: cellProblems.encoding };
  if (SPREADSHEET_ERROR.test(text)) return { problem: cellProblems.spreadsheetError };
  if (SCIENTIFIC_NOTATION.test(text)) return { problem: cellProblems.scientificNotation };

  function validateValue(value: string | number | undefined, problem: string): CellResult {
    const result = stockVehicleSchema.shape[field].safeParse(value);
    return result.success ? { value: result.data } : { problem };
  }

  switch (field) {
    case 'registration':
      return validateValue(parseRegistration(text), cellProblems.registration);
    case 'year':
      return validateValue(parseVehicleYear(text), cellProblems.year);
    case 'mileage':
      if (KILOMETRES.test(header) || KILOMETRES.test(text)) return { problem: cellProblems.kilometres };
      return validateValue(parseMileage(text), cellProblems.mileage);
    case 'stockNo':
    case 'keyTag':
      return validateValue(text.replace(WHOLE_NUMBER_WITH_DECIMALS, '$1'), cellProblems.encoding);
    default:
      return validateValue(text, cellProblems.encoding);
  }
}
