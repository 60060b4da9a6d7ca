import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, Button, Column, Icon, IconButton, Row } from '@/components/ui';
import { DARK_THEME, SPACING } from '@/constants/theme';
import { useCloseSheetOnNavigation } from '@/hooks/useCloseSheetOnNavigation';
import { useAdapters } from '@/hooks/useServices';
import { commonStrings } from '@/i18n/common';
import { mediaStrings } from '@/i18n/media';
import { closeSheet } from '@/stores/sheetStore';

interface MediaViewerFrameProps {
  title: string;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A dark, full-screen frame in both themes. Show it with `openSheet`. */
export function MediaViewerFrame({ title, trailing, footer, children }: MediaViewerFrameProps) {
  const { lifecycle } = useAdapters();
  useEffect(() => lifecycle.subscribeToBackButton(closeSheet), [lifecycle]);
  useCloseSheetOnNavigation(false);
  return (
    <SafeAreaView role="dialog" aria-modal aria-label={title} onAccessibilityEscape={closeSheet} style={styles.frame}>
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton isPlain tone="onFill" icon="close" label={commonStrings.close} onPress={closeSheet} />
        <AppText variant="subheading" tone="onFill" role="heading" isFlexible>
          {title}
        </AppText>
        {trailing}
      </Row>
      <View style={styles.content}>{children}</View>
      {footer ? <Row style={styles.bar}>{footer}</Row> : null}
    </SafeAreaView>
  );
}

/** Fills the frame while a file is loading, or says why it cannot be shown. */
export function MediaViewerStatus({
  isAvailable,
  hasFailed,
  onRetry,
}: {
  isAvailable: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}) {
  return (
    <Column style={[StyleSheet.absoluteFill, styles.status]}>
      {isAvailable && !hasFailed ? (
        <ActivityIndicator size="large" color={DARK_THEME.onFill} aria-label={commonStrings.loading} />
      ) : (
        <>
          <Icon name="offline" size={40} tone="onFill" />
          <AppText tone="onFill" isCentred>
            {hasFailed ? mediaStrings.loadFailed : mediaStrings.notArrived}
          </AppText>
        </>
      )}
      {hasFailed && <Button icon="retry" label={commonStrings.retry} onPress={onRetry} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: DARK_THEME.background },
  bar: { padding: SPACING.sm },
  content: { flex: 1, overflow: 'hidden' },
  status: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
