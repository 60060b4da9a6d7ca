import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { ItemKeyContext } from './ChangePulse';
import { Column } from './Stack';

// With the default, a row inserted at the top would appear above the viewport.
const KEEP_SCROLL_OFFSET = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/** A recycling list with pull to refresh. Rows are reused, so they keep state with `useRecyclingState`. */
export function CardList<Item>({ header, renderItem, ...props }: FlashListProps<Item> & { header?: ReactNode }) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  // Keeps the first `keyExtractor`, since an inline one would render every row again with the list.
  const [getItemKey] = useState(() => props.keyExtractor);
  const renderKeyedItem = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <ItemKeyContext value={getItemKey?.(info.item, info.index)}>{renderItem?.(info)}</ItemKeyContext>
    ),
    [getItemKey, renderItem],
  );
  return (
    <FlashList
      ref={listRef}
      {...usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      contentContainerStyle={styles.content}
      renderItem={renderKeyedItem}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears a floating button or a toast.
  content: { paddingHorizontal: SPACING.lg, paddingBottom: 96 },
  header: { paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
});
