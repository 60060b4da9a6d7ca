import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '@/constants/theme';

export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  /** Android scrolls to the focused input when the keyboard shrinks the sheet; iOS does not. */
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y + height + SPACING.xl - layout.height), animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedInput}
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
