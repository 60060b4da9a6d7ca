import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { closeAllSheets, SheetIdContext, useSheetStore } from '@/stores/sheetStore';

/** Draws open sheets over `children`. They are views, because iOS cannot present one modal while another closes. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useSheetStore((state) => state.sheets);
  // An exit animation keeps a view's last props, so a closed sheet renders once more to let touches through.
  const closedSheets = useDeferredValue(sheets).filter((sheet) => !sheets.includes(sheet));
  useEffect(() => closeAllSheets, []);
  return (
    <>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...sheets, ...closedSheets].map((sheet) => (
        <View
          key={sheet.id}
          aria-hidden={sheet !== sheets.at(-1)}
          collapsable={false}
          style={[StyleSheet.absoluteFill, closedSheets.includes(sheet) && styles.closed]}
        >
          <SheetIdContext value={sheet.id}>{sheet.element}</SheetIdContext>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, closed: { pointerEvents: 'none' } });
