import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING, TARGET_SIZE, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { ChoiceTouchable } from './ChoiceTouchable';
import { useIsFieldsetDisabled } from './Fieldset';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  accessibilityLabel?: string;
  isSelected?: boolean;
  icon?: IconName;
  /** `menu` shows a chevron, for a chip that opens a sheet of options. */
  kind?: 'radio' | 'checkbox' | 'menu' | 'button';
}

function getColours(theme: Theme, isSelected: boolean, isDisabled: boolean) {
  if (isDisabled)
    return isSelected
      ? ({ fill: theme.tones.action.background, border: theme.tones.action.text, tone: 'action' } as const)
      : ({ fill: 'transparent', border: theme.border, tone: 'secondary' } as const);
  return isSelected
    ? ({ fill: theme.actionFill, border: theme.actionFill, tone: 'onFill' } as const)
    : ({ fill: theme.surface, border: theme.border, tone: 'primary' } as const);
}

export function Chip({ label, onPress, accessibilityLabel, isSelected = false, icon, kind = 'radio' }: ChipProps) {
  const { fill, border, tone } = getColours(useTheme(), isSelected, useIsFieldsetDisabled());
  const isCheckable = kind === 'radio' || kind === 'checkbox';
  return (
    <ChoiceTouchable
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: fill, borderColor: border }]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {kind === 'menu' && <Icon name="expand" size={15} tone={tone} />}
    </ChoiceTouchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TARGET_SIZE.standard,
    minWidth: TARGET_SIZE.standard,
    // Limits a chip in a horizontal scroll view, where a percentage would have no width to refer to.
    maxWidth: 340,
    flexShrink: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: TARGET_SIZE.standard / 2,
    borderWidth: 1,
  },
});
