import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING, TARGET_SIZE, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { useIsFieldsetDisabled } from './Fieldset';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText' | 'onFill' | 'onFillSecondary';

const MIN_HEIGHTS = { ...TARGET_SIZE, large: 76 };

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: keyof typeof MIN_HEIGHTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled. */
  isInert?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getColours(theme: Theme): Record<ButtonVariant, { fill: string; label: string; border?: string }> {
  return {
    primary: { fill: theme.actionFill, label: theme.onFill },
    secondary: { fill: theme.background, label: theme.text, border: theme.borderStrong },
    text: { fill: 'transparent', label: theme.tones.action.text },
    danger: { fill: theme.dangerFill, label: theme.onFill },
    dangerText: { fill: 'transparent', label: theme.tones.danger.text },
    onFill: { fill: theme.onFill, label: theme.actionFillDeep },
    onFillSecondary: { fill: theme.actionFillDeep, label: theme.onFill },
  };
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'primary',
  size,
  icon,
  isDisabled: isDisabledByProp,
  isInert,
  isLoading,
  isFlexible,
  style,
}: ButtonProps) {
  const colours = getColours(useTheme())[variant];
  const isDisabled = useIsFieldsetDisabled() || isDisabledByProp;
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  const isLarge = size === 'large';
  return (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isInert || isLoading}
      style={[
        styles.base,
        {
          minHeight: MIN_HEIGHTS[size ?? (isTextOnly ? 'standard' : 'primary')],
          backgroundColor: colours.fill,
          borderColor: colours.border ?? 'transparent',
        },
        isLarge && styles.large,
        isTextOnly && styles.textOnly,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colours.label} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isLarge ? 26 : undefined} colour={colours.label} />
      )}
      <AppText variant={isLarge ? 'heading' : 'bodyStrong'} isCentred style={{ color: colours.label }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TARGET_SIZE.standard,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  large: { borderRadius: RADIUS.card },
  textOnly: { paddingHorizontal: SPACING.xs },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.45 },
});
