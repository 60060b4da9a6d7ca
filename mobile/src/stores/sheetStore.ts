import { createContext, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface SheetState {
  /** The open bottom sheets, lowest first. */
  sheets: { id: number; element: ReactElement }[];
  nextId: number;
}

export const useSheetStore = create<SheetState>(() => ({ sheets: [], nextId: 0 }));

export const SheetIdContext = createContext<number | null>(null);

/** The element keeps the props it was opened with, so pass ids and read live records inside it. */
export function openSheet(element: ReactElement): void {
  Keyboard.dismiss();
  useSheetStore.setState(({ sheets, nextId }) => ({
    sheets: [...sheets, { id: nextId, element }],
    nextId: nextId + 1,
  }));
}

export function closeSheet(): void {
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.slice(0, -1) }));
}

export function closeSheetById(sheetId: number | null): void {
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter(({ id }) => id !== sheetId) }));
}

export function closeAllSheets(): void {
  useSheetStore.setState({ sheets: [] });
}
