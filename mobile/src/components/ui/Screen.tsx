import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useToastClearance } from '@/hooks/useToastClearance';
import { Fieldset } from './Fieldset';
import { Column } from './Stack';

export interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** The main action, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a list or map that fills the screen and scrolls itself. */
  isScrollable?: boolean;
  /** Uses a tablet's full width. */
  isWide?: boolean;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({ header, children, footer, isScrollable = true, isWide, refresh, scrollRef }: ScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useToastClearance(footerHeight);
  const widthStyle = !isWide && styles.readableWidth;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: theme.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header ? (
        <Column gap="sm" style={[styles.header, widthStyle]}>
          <Fieldset isDisabled={false}>{header}</Fieldset>
        </Column>
      ) : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && <RefreshControl {...refresh} tintColor={theme.textSecondary} />}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            widthStyle,
            { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, widthStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[
              styles.footer,
              { backgroundColor: theme.background, borderColor: theme.border, paddingBottom: insets.bottom },
            ]}
          >
            <Column
              gap="sm"
              onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footerContent, styles.readableWidth]}
            >
              {footer}
            </Column>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readableWidth: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
