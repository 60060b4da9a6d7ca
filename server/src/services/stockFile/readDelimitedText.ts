import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './headers';
import { fileMessages, StockFileError } from './messages';
import { hasContent, MAX_COLUMN_COUNT, normaliseCell, type TableRow } from './table';

const DELIMITERS = [',', ';', '\t', '|'];

/** Bounds the parsing time. Far above the vehicle limit, because spreadsheets also save rows of empty cells. */
const MAX_RECORD_COUNT = 30_000;

function parseRows(text: string, options: Options): TableRow[] {
  const rows: TableRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: options.delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
    on_record(record, { records: recordCount, empty_lines: emptyLineCount }) {
      if (recordCount > MAX_RECORD_COUNT) throw new StockFileError(413, fileMessages.tooManyRows);
      const cells = record.map(normaliseCell);
      if (hasContent(cells)) rows.push({ rowNumber: recordCount + emptyLineCount, cells });
      return null;
    },
  });
  return rows;
}

/** The delimiter that reveals the most known headings. */
function detectDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map(
    (delimiter) =>
      findHeader(parseRows(text, { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true })).score,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export function readDelimitedText(bytes: Buffer): TableRow[] {
  // The WHATWG "decode" algorithm: UTF-8, or the UTF-16 that a byte-order mark declares.
  const text = legacyHookDecode(bytes);
  if (text.includes('\0')) throw new StockFileError(422, fileMessages.notText);
  try {
    return parseRows(text, { delimiter: detectDelimiter(text) });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    const isUnclosedQuote = error.code === 'CSV_QUOTE_NOT_CLOSED';
    throw new StockFileError(422, isUnclosedQuote ? fileMessages.formatUnclosedQuote(rowNumber) : fileMessages.damaged);
  }
}
