import { stringify } from 'csv-stringify/sync';
import { millisecondsInHour } from 'date-fns/constants';

/** Maps each column heading to the function that reads its cell. Null and undefined give an empty cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null | undefined>;

/** Excel needs the byte-order mark to detect UTF-8, and would evaluate unescaped text that starts like a formula. */
export function formatCsv<Row>(rows: readonly Row[], columns: CsvColumns<NoInfer<Row>>): string {
  const cellReaders = Object.values(columns);
  const records = rows.map((row) => cellReaders.map((readCell) => readCell(row)));
  return stringify([Object.keys(columns), ...records], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  });
}

/** `value / divisor` to two decimal places, or null when either is missing. */
export function formatDecimal(value: number | null | undefined, divisor = 1): string | null {
  return typeof value === 'number' && divisor !== 0 ? (Math.round((value * 100) / divisor) / 100).toFixed(2) : null;
}

export function formatHours(durationMs: number): string | null {
  return formatDecimal(durationMs, millisecondsInHour);
}

export function formatPounds(pence: number | null): string | null {
  return formatDecimal(pence, 100);
}
