import { MAX_NAME_LENGTH, MAX_STOCK_ROWS, STOCK_FIELDS, type ColumnMapping } from '@prepline/domain';
import { fileTypeFromBuffer } from 'file-type';
import { HttpError } from '../../core/HttpError';
import type { ImportPreview } from '../../schemas/imports';
import { detectMapping, findHeader } from './headers';
import { fileMessages, StockFileError } from './messages';
import { parseRegistration } from './parseCell';
import { parseStockRow, type TableLayout } from './parseStockRow';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';
import { selectStockSheet } from './selectStockSheet';
import { MAX_COLUMN_COUNT, type TableRow } from './table';

const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'zip'];
const TEXT_DOCUMENT_EXTENSIONS = ['pdf', 'rtf', 'xml'];
const SUMMARY_LABEL =
  /^((grand |sub[ -]?)?totals?|count|average|page \d+|end of report|\d+ (vehicles|cars|records))\b/i;

async function readTable(bytes: Buffer): Promise<TableRow[]> {
  const fileType = await fileTypeFromBuffer(bytes).catch((cause: unknown) => {
    throw new StockFileError(422, fileMessages.damaged, { cause });
  });
  // The UTF-16 byte-order mark of Excel's "Unicode Text" is also the signature of MP1 audio.
  if (!fileType || fileType.ext === 'mp1') return readDelimitedText(bytes);
  if (WORKBOOK_EXTENSIONS.includes(fileType.ext)) return selectStockSheet(readWorkbook(bytes));
  if (fileType.ext === 'cfb') throw new StockFileError(422, fileMessages.legacyWorkbook);
  // Text can start with a binary format's signature, as "BMW stock" does with BMP's, but holds no NUL.
  if (!bytes.includes(0) && !TEXT_DOCUMENT_EXTENSIONS.includes(fileType.ext)) return readDelimitedText(bytes);
  throw new StockFileError(422, fileMessages.formatWrongType(fileType.ext));
}

/** False for a totals row, a page footer and a header that is repeated on each printed page. */
function isVehicleRow({ cells }: TableRow, { headers, mapping }: TableLayout): boolean {
  if (cells.every((cell, index) => cell === (headers[index] ?? ''))) return false;
  if (!SUMMARY_LABEL.test(cells.find(Boolean) ?? '')) return true;
  const registrationCell = cells[mapping.registration ?? 0] ?? '';
  return !SUMMARY_LABEL.test(registrationCell) && parseRegistration(registrationCell) !== undefined;
}

function getMedianCellCount(rows: readonly TableRow[]): number {
  const cellCounts = rows.map((row) => row.cells.length).sort((first, second) => first - second);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

function createLayout(headerRow: TableRow, bodyRows: TableRow[], chosenMapping?: ColumnMapping): TableLayout {
  if (headerRow.cells.length > MAX_COLUMN_COUNT) throw new StockFileError(413, fileMessages.tooManyCells);
  const headers = headerRow.cells.map((cell) => cell.slice(0, MAX_NAME_LENGTH));
  const mapping = chosenMapping ?? detectMapping(headers);
  for (const [field, index] of Object.entries(mapping)) {
    if (index >= headers.length)
      throw new HttpError(
        422,
        'invalid_request',
        `mapping.${field} must be below ${headers.length}, received ${index}`,
      );
  }
  return { headers, mapping, cellCount: Math.max(headers.length, getMedianCellCount([headerRow, ...bodyRows])) };
}

/** Returns each row as `new` or `invalid`. The values of unmapped columns, which can hold alarm codes, are dropped. */
export async function parseStockFile(bytes: Buffer, chosenMapping?: ColumnMapping): Promise<ImportPreview> {
  const table = await readTable(bytes);
  const { index: headerIndex, score } = findHeader(table);
  const [headerRow, ...bodyRows] = table.slice(headerIndex);
  if (!headerRow) throw new StockFileError(422, fileMessages.noVehicles);
  if (score === 0) throw new StockFileError(422, fileMessages.noHeader);

  const layout = createLayout(headerRow, bodyRows, chosenMapping);
  const vehicleRows = bodyRows.filter((row) => isVehicleRow(row, layout));
  if (vehicleRows.length === 0) throw new StockFileError(422, fileMessages.noVehicles);
  if (vehicleRows.length > MAX_STOCK_ROWS) throw new StockFileError(413, fileMessages.tooManyRows);

  return {
    columns: layout.headers.map((header, index) => ({
      header,
      field: STOCK_FIELDS.find((field) => layout.mapping[field] === index) ?? null,
    })),
    rows: vehicleRows.map((row) => parseStockRow(row, layout)),
  };
}
