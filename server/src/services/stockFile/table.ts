export const MAX_COLUMN_COUNT = 500;
export const MAX_SHEET_COUNT = 10;

/** A row with at least one cell that is not blank. */
export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

export function normaliseCell(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize();
}

export function hasContent(cells: readonly string[]): boolean {
  return cells.some((cell) => cell !== '');
}
