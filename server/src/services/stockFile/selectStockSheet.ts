import { detectMapping, findHeader } from './headers';
import { fileMessages, StockFileError } from './messages';
import { parseRegistration } from './parseCell';
import type { TableRow } from './table';

/** The format of UK plates since 2001, which identifies a vehicle even on a sheet without known headings. */
const CURRENT_PLATE = /^[A-Z]{2}\d\d ?[A-Z]{3}$/i;
const VIN = /^[A-Z\d]{13}\d{4}$/i;

function hasVehicles(rows: TableRow[]): boolean {
  const { registration: columnIndex } = detectMapping(rows[findHeader(rows).index]?.cells ?? []);
  return rows.some(
    ({ cells }) =>
      (columnIndex !== undefined && parseRegistration(cells[columnIndex] ?? '') !== undefined) ||
      cells.some((cell) => CURRENT_PLATE.test(cell) || VIN.test(cell)),
  );
}

/**
 * Returns the sheet that lists vehicles, or the first sheet when none does. Several are refused and not merged,
 * because a second list can be of sold cars as well as of another site's stock.
 */
export async function selectStockSheet(sheets: AsyncIterable<TableRow[]>): Promise<TableRow[]> {
  let firstSheet: TableRow[] | undefined;
  let stockSheet: TableRow[] | undefined;
  for await (const sheet of sheets) {
    firstSheet ??= sheet;
    if (!hasVehicles(sheet)) continue;
    if (stockSheet) throw new StockFileError(422, fileMessages.severalStockSheets);
    stockSheet = sheet;
  }
  return stockSheet ?? firstSheet ?? [];
}
