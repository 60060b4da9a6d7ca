import { use, useEffect, useRef } from 'react';
import type { Text } from 'react-native';
import { DURATION_MS } from '@/constants/theme';
import { SheetIdContext, useSheetStore } from '@/stores/sheetStore';
import { useAdapters } from './useServices';

/** Returns a ref for the sheet's title, which takes the screen reader's focus whenever the sheet becomes the top one. */
export function useSheetFocus() {
  const { moveAccessibilityFocus } = useAdapters();
  const sheetId = use(SheetIdContext);
  const isTopSheet = useSheetStore(({ sheets }) => sheets.at(-1)?.id === sheetId);
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    if (!isTopSheet) return;
    // The title is off screen until the entering animation ends.
    const timer = setTimeout(() => titleRef.current && moveAccessibilityFocus(titleRef.current), DURATION_MS.enter);
    return () => clearTimeout(timer);
  }, [isTopSheet, moveAccessibilityFocus]);

  return titleRef;
}
