import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { DARK_THEME, MAX_CONTENT_WIDTH, MAX_PINNED_FONT_SCALE, RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useToastOffset } from '@/hooks/useToastClearance';
import type { Notice } from '@/stores/showToast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

function NoticeToast({ message, tone = 'success', actions = [] }: Notice) {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The library fixes `bottomOffset` when a toast appears, whereas a margin follows navigation.
  const marginBottom = useToastOffset() + Math.max(0, keyboardHeight - insets.bottom);
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  return (
    <Row isWrapping justify="flex-end" gap="none" style={[styles.toast, { width, marginBottom }]}>
      <Row style={styles.message}>
        <Icon name={tone === 'danger' ? 'error' : 'success'} colour={DARK_THEME.tones[tone].text} />
        <AppText variant="label" tone="onFill" isFlexible maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {message}
        </AppText>
      </Row>
      <Row isWrapping justify="flex-end" gap="none" style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            style={styles.action}
            onPress={() => {
              Toast.hide();
              onPress();
            }}
          >
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              style={{ color: DARK_THEME.tones.action.text }}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<Notice>) => isVisible && <NoticeToast {...props} />,
};

export function ToastHost() {
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={useSafeAreaInsets().bottom + SPACING.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: DARK_THEME.borderStrong,
    backgroundColor: DARK_THEME.border,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
  message: { flexGrow: 1, flexBasis: '73%', minHeight: TARGET_SIZE.primary, paddingVertical: SPACING.sm },
  actions: { maxWidth: '100%', columnGap: SPACING.lg },
  action: {
    minHeight: TARGET_SIZE.standard,
    minWidth: TARGET_SIZE.standard,
    justifyContent: 'center',
  },
});
