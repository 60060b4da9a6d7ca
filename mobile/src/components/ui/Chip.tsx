import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { ChoiceTouchable } from './ChoiceTouchable';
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

export function Chip({ label, onPress, accessibilityLabel, isSelected = false, icon, kind = 'radio' }: ChipProps) {
  const theme = useTheme();
  const tone = isSelected ? 'onFill' : 'primary';
  const isCheckable = kind === 'radio' || kind === 'checkbox';
  return (
    <ChoiceTouchable
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? theme.actionFill : theme.surface,
          borderColor: isSelected ? theme.actionFill : theme.border,
        },
      ]}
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
