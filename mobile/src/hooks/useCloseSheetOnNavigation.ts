import { usePathname } from 'expo-router';
import { use, useEffect, useRef } from 'react';
import { closeSheetById, SheetIdContext } from '@/stores/sheetStore';

/** A notification, link or toast can navigate behind a sheet. The sheet then closes, unless that would lose input. */
export function useCloseSheetOnNavigation(hasUnsavedInput: boolean): void {
  const sheetId = use(SheetIdContext);
  const pathname = usePathname();
  const previousPathname = useRef(pathname);
  useEffect(() => {
    if (pathname !== previousPathname.current && !hasUnsavedInput) closeSheetById(sheetId);
    previousPathname.current = pathname;
  }, [pathname, hasUnsavedInput, sheetId]);
}
