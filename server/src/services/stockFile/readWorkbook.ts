import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import { readSheet, SheetNotFoundError, type Row } from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';
import { fileMessages, StockFileError } from './messages';
import { hasContent, MAX_SHEET_COUNT, normaliseCell, type TableRow } from './table';

const MAX_EXPANDED_BYTES = 40 * 1024 * 1024;
const MAX_PART_COUNT = 1000;
const MAX_CELL_COUNT = 2_000_000;

/** Captures the column letters and row number of `<row r="7">` and `<c r="AB7">`. */
const CELL_REFERENCE = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?[\s:])?r\s*=\s*["']([A-Z]*)([^"'<>]*)/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1, 0);
}

/** The reader fills in every cell up to the last row and column, so one distant cell can exhaust memory. */
function countSpannedCells(xml: string): number {
  let rowCount = 0;
  let lastCellRowNumber = 0;
  let columnCount = 0;
  for (const [, letters = '', digits] of xml.matchAll(CELL_REFERENCE)) {
    rowCount = Math.max(rowCount, Number(digits));
    if (letters !== '') lastCellRowNumber = rowCount;
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return Math.max(rowCount, lastCellRowNumber * columnCount);
}

/** The reader has no limits of its own, so it receives an uncompressed copy of the parts that passed these. */
async function expandWorkbook(bytes: Buffer): Promise<Buffer> {
  const archive = await fromBufferPromise(bytes, { lazyEntries: true, validateEntrySizes: true });
  if (archive.entryCount > MAX_PART_COUNT) throw new StockFileError(413, fileMessages.tooManyCells);
  const parts: Record<string, Buffer> = {};
  let expandedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    expandedBytes += entry.uncompressedSize;
    if (expandedBytes > MAX_EXPANDED_BYTES) throw new StockFileError(413, fileMessages.tooManyCells);
    const part = await buffer(await archive.openReadStreamPromise(entry));
    const cellCount = countSpannedCells(part.toString());
    if (Number.isNaN(cellCount)) throw new StockFileError(422, fileMessages.damaged);
    if (cellCount > MAX_CELL_COUNT) throw new StockFileError(413, fileMessages.tooManyCells);
    parts[entry.fileName] = part;
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function formatCell(value: Row[number]): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : normaliseCell(String(value ?? ''));
}

/** Returns undefined when the workbook has fewer sheets than `sheetNumber`. */
async function readSheetRows(workbook: Buffer, sheetNumber: number): Promise<TableRow[] | undefined> {
  try {
    return (await readSheet(workbook, sheetNumber))
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
      .filter((row) => hasContent(row.cells));
  } catch (error) {
    if (error instanceof SheetNotFoundError) return undefined;
    throw error;
  }
}

/** Yields the rows of one sheet at a time, so that the caller need not hold every sheet in memory. */
export async function* readWorkbook(bytes: Buffer): AsyncGenerator<TableRow[]> {
  try {
    const workbook = await expandWorkbook(bytes);
    for (let sheetNumber = 1; ; sheetNumber++) {
      const rows = await readSheetRows(workbook, sheetNumber);
      if (!rows) return;
      if (sheetNumber > MAX_SHEET_COUNT) throw new StockFileError(413, fileMessages.tooManySheets);
      yield rows;
    }
  } catch (cause) {
    throw cause instanceof StockFileError ? cause : new StockFileError(422, fileMessages.damaged, { cause });
  }
}
