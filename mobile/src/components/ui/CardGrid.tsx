import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { CardList } from './CardList';

const MIN_COLUMN_WIDTH = 360;
const MAX_COLUMN_COUNT = 3;

function countColumns(listWidth: number): number {
  return Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(listWidth / MIN_COLUMN_WIDTH)));
}

/** Divides the gaps between a row's cells, so that every card has the same width. */
function getCellPadding(columnIndex: number, columnCount: number) {
  return {
    paddingLeft: (SPACING.md * columnIndex) / columnCount,
    paddingRight: (SPACING.md * (columnCount - 1 - columnIndex)) / columnCount,
  };
}

/** A `CardList` with one column on a phone, and two or three on a tablet. */
export function CardGrid<Item>({ renderItem, ...props }: ComponentProps<typeof CardList<Item>>) {
  const [columnCount, setColumnCount] = useState(1);
  const renderCell = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <View style={[styles.cell, getCellPadding(info.index % columnCount, columnCount)]}>{renderItem?.(info)}</View>
    ),
    [columnCount, renderItem],
  );

  return (
    <View style={styles.container} onLayout={(event) => setColumnCount(countColumns(event.nativeEvent.layout.width))}>
      {/* The key discards the row heights of the previous grid, which FlashList keeps as minimum heights. */}
      <CardList
        key={columnCount}
        numColumns={columnCount}
        renderItem={renderCell}
        ItemSeparatorComponent={null}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Padding replaces the separator, which the last cell lacks, so that its card is no taller than the others in its row.
  cell: { flexGrow: 1, paddingBottom: SPACING.md },
});
