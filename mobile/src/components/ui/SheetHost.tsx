import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { closeAllSheets, useSheetStore } from '@/stores/sheetStore';

/** Draws open sheets over `children`. They are views, because iOS cannot present one modal while another closes. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useSheetStore((state) => state.sheets);
  useEffect(() => closeAllSheets, []);
  return (
    <>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map(({ id, element }, index) => (
        <View key={id} aria-hidden={index < sheets.length - 1} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
