import type { ColumnMapping, StockField } from '@prepline/domain';
import { importStrings } from '@/i18n/imports';
import type { ApiSchemas } from '@/types/api';

export type ImportPreview = ApiSchemas['ImportPreview'];
export type ImportRow = ApiSchemas['ImportPreviewRow'];
export type ImportOptions = Omit<ApiSchemas['ImportBatch'], 'vehicles'>;
type Columns = ImportPreview['columns'];

export function groupRowsByStatus(rows: readonly ImportRow[]): Record<ImportRow['status'], ImportRow[]> {
  const listRows = (status: ImportRow['status']) => rows.filter((row) => row.status === status);
  return { new: listRows('new'), duplicate: listRows('duplicate'), invalid: listRows('invalid') };
}

export function hasRegistrationColumn(columns: Columns): boolean {
  return columns.some((column) => column.field === 'registration');
}

export function listColumnNames(columns: Columns): string[] {
  return columns.map(({ header }, index) => header || importStrings.formatColumn(index + 1));
}

/** Moves `field` to `columnIndex`, displacing that column's field. A null `columnIndex` unmaps `field`. */
export function remapField(columns: Columns, field: StockField, columnIndex: number | null): ColumnMapping {
  const mapping: ColumnMapping = {};
  columns.forEach((column, index) => {
    if (index === columnIndex) mapping[field] = index;
    else if (column.field && column.field !== field) mapping[column.field] = index;
  });
  return mapping;
}
