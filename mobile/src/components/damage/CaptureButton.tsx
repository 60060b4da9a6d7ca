import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';

interface CaptureButtonProps {
  icon: IconName;
  label: string;
  isRecording?: boolean;
  isBusy?: boolean;
  /** Ignores presses without looking disabled. */
  isInert?: boolean;
  onPress: () => unknown;
}

export function CaptureButton({ icon, label, isRecording, isBusy, isInert, onPress }: CaptureButtonProps) {
  const theme = useTheme();
  const size = useIsShortWindow() ? 64 : 96;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isInert}
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[
          styles.circle,
          { padding: size / 7, backgroundColor: theme.tones[isRecording ? 'danger' : 'action'].background },
        ]}
      >
        <View
          style={[
            styles.circle,
            { width: size, height: size, backgroundColor: isRecording ? theme.dangerFill : theme.actionFill },
          ]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden size="large" color={theme.onFill} />
          ) : (
            <Icon name={icon} size={size * 0.42} tone="onFill" />
          )}
        </View>
      </View>
      <AppText variant="bodyStrong" isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', alignSelf: 'center', gap: SPACING.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
