import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATION_MS, MAX_CONTENT_WIDTH, MAX_PINNED_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useCloseSheetOnNavigation } from '@/hooks/useCloseSheetOnNavigation';
import { useAdapters } from '@/hooks/useServices';
import { useSheetFocus } from '@/hooks/useSheetFocus';
import { useTheme } from '@/hooks/useTheme';
import { useToastClearance } from '@/hooks/useToastClearance';
import { commonStrings } from '@/i18n/common';
import { closeSheet, openSheet } from '@/stores/sheetStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Fieldset } from './Fieldset';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Column, Row } from './Stack';

interface SheetProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before a dismissal discards what was typed. */
  hasUnsavedInput?: boolean;
}

/** The frame of a bottom sheet. Show one with `openSheet`. */
export function Sheet({ title, subtitle, children, footer, hasUnsavedInput = false }: SheetProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { lifecycle } = useAdapters();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footerHeight + SPACING.lg);
  useCloseSheetOnNavigation(hasUnsavedInput);
  const titleRef = useSheetFocus();

  const dismissSheet = () => (hasUnsavedInput ? openSheet(<DiscardSheet onDiscard={closeSheet} />) : closeSheet());
  const handleBackButton = useEffectEvent(dismissSheet);
  useEffect(() => lifecycle.subscribeToBackButton(() => handleBackButton()), [lifecycle]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.enter)}
        exiting={FadeOut.duration(DURATION_MS.exit)}
        style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: theme.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={dismissSheet}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          entering={SlideInDown.duration(DURATION_MS.enter)}
          exiting={SlideOutDown.duration(DURATION_MS.exit)}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.panel,
            { backgroundColor: theme.background, borderColor: theme.border, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <GestureDetector gesture={Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onEnd(dismissSheet)}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: theme.borderStrong }]} />
              <Row style={styles.inset}>
                <Column gap="none" isFlexible>
                  <AppText ref={titleRef} variant="heading" role="heading" numberOfLines={3}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText
                      variant="caption"
                      tone="secondary"
                      numberOfLines={2}
                      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                    >
                      {subtitle}
                    </AppText>
                  ) : null}
                </Column>
                <Fieldset isDisabled={false}>
                  <IconButton icon="close" label={commonStrings.close} onPress={dismissSheet} />
                </Fieldset>
              </Row>
            </View>
          </GestureDetector>
          <SheetScrollView>{children}</SheetScrollView>
          {footer ? (
            <Column
              gap="sm"
              style={styles.inset}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the sheet closes. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  isDestructive,
  onConfirm,
}: ConfirmSheetProps) {
  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }
  const footer = (
    <>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={handleConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <AppText tone="secondary">{message}</AppText>
    </Sheet>
  );
}

export function DiscardSheet({ onDiscard }: { onDiscard: () => void }) {
  return (
    <ConfirmSheet
      isDestructive
      title={commonStrings.discardTitle}
      message={commonStrings.discardMessage}
      confirmLabel={commonStrings.discard}
      cancelLabel={commonStrings.keepEditing}
      onConfirm={onDiscard}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none' },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: SPACING.sm, borderRadius: RADIUS.pill },
  inset: { paddingHorizontal: SPACING.lg },
});
