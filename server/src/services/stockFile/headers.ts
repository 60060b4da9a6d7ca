import { STOCK_FIELDS, type ColumnMapping, type StockField } from '@prepline/domain';
import type { TableRow } from './table';

export const HEADER_SEARCH_ROW_COUNT = 30;

/** In order of preference, because an export can have both FullRegistration and a Reg column with the plate's age. */
const FIELD_HEADERS: Record<StockField, string[]> = {
  registration: [
    'Full Reg',
    'VRM',
    'VRN',
    'Reg No',
    'Reg Mark',
    'Reg Plate',
    'Number Plate',
    'Licence Plate',
    'License Plate',
    'Reg',
    'Plate',
  ],
  stockNo: ['Stock No', 'Stock', 'Stock Ref', 'Stock Code', 'Stock ID', 'Stockbook No'],
  make: ['Make', 'Manufacturer', 'Marque'],
  model: ['Model', 'Model Name', 'Range'],
  year: [
    'Year',
    'Reg Year',
    'Reg Date',
    'Date of Reg',
    'First Reg',
    'First Reg Date',
    'Date First Reg',
    'Date of First Reg',
    'Year of Manufacture',
    'Model Year',
  ],
  colour: ['Colour', 'Color', 'Exterior Colour', 'Body Colour'],
  fuelType: ['Fuel Type', 'Fuel'],
  mileage: ['Current Mileage', 'Mileage', 'Odometer Reading Miles', 'Odometer Reading', 'Odometer', 'Miles'],
  keyTag: ['Key Tag No', 'Key Tag', 'Key No', 'Key Ref'],
  vin: ['VIN', 'VIN No', 'Chassis No', 'Chassis'],
};

/** Ignores case, spacing, punctuation, a note in brackets and the usual abbreviations. */
function createHeaderKey(header: string): string {
  return header
    .toLowerCase()
    .replace(/\([^()]*\)|[^a-z0-9]/g, '')
    .replace(/^vehicle/, '')
    .replace(/registration|registered/, 'reg')
    .replace(/num(ber)?$/, 'no');
}

const FIELD_HEADER_KEYS = STOCK_FIELDS.map((field) => ({ field, keys: FIELD_HEADERS[field].map(createHeaderKey) }));

export function detectMapping(headers: readonly string[]): ColumnMapping {
  const headerKeys = headers.map(createHeaderKey);
  const mapping: ColumnMapping = {};
  for (const { field, keys } of FIELD_HEADER_KEYS) {
    const key = keys.find((candidate) => headerKeys.includes(candidate));
    if (key) mapping[field] = headerKeys.indexOf(key);
  }
  return mapping;
}

function scoreHeader({ cells }: TableRow): number {
  const mapping = detectMapping(cells);
  // The registration counts twice, so that a lone Reg heading outranks a title such as "Stock".
  return Object.keys(mapping).length + (mapping.registration === undefined ? 0 : 1);
}

/** The row near the top that names the most fields. `score` is 0 when no row names any. */
export function findHeader(rows: readonly TableRow[]): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeader);
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}
