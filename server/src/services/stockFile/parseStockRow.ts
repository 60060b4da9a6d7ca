import { STOCK_FIELDS, type ColumnMapping, type StockVehicle } from '@prepline/domain';
import type { ImportPreviewRow } from '../../schemas/imports';
import { rowMessages } from './messages';
import { parseCell, parseRegistration } from './parseCell';
import { hasContent, type TableRow } from './table';

export interface TableLayout {
  headers: string[];
  mapping: ColumnMapping;
  /** The number of cells in a well-formed row, which a trailing delimiter makes larger than `headers.length`. */
  cellCount: number;
}

const VIN_SUFFIX_LENGTH = 8;

const EMPTY_VEHICLE: StockVehicle = {
  registration: '',
  stockNo: null,
  make: null,
  model: null,
  year: null,
  colour: null,
  fuelType: null,
  mileage: null,
  keyTag: null,
  vin: null,
};

export function parseStockRow({ rowNumber, cells }: TableRow, layout: TableLayout): ImportPreviewRow {
  const { headers, mapping, cellCount } = layout;
  const vehicle = { ...EMPTY_VEHICLE };
  const problems: string[] = [];
  const rejectRow = (message: string): ImportPreviewRow => ({ rowNumber, status: 'invalid', vehicle, message });

  for (const field of STOCK_FIELDS) {
    const columnIndex = mapping[field];
    if (columnIndex === undefined) continue;
    const header = headers[columnIndex] ?? '';
    const cell = cells[columnIndex] ?? '';
    const result = parseCell(field, header, cell);
    if ('problem' in result) problems.push(rowMessages.formatCellProblem(header, cell, result.problem));
    else if (result.value !== null) Object.assign(vehicle, { [field]: result.value });
  }

  // Shifted cells may come from an unmapped column, so none of the row's values is returned.
  if (cells.length > cellCount || hasContent(cells.slice(headers.length)))
    return { ...rejectRow(rowMessages.extraCells), vehicle: EMPTY_VEHICLE };
  if (mapping.registration === undefined) return rejectRow(rowMessages.noRegistrationColumn);
  if (problems.length > 0) return rejectRow(problems.join(' '));

  vehicle.registration ||= parseRegistration(vehicle.vin?.slice(-VIN_SUFFIX_LENGTH) ?? '') ?? '';
  return vehicle.registration ? { rowNumber, status: 'new', vehicle } : rejectRow(rowMessages.noRegistration);
}
