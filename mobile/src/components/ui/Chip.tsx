import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
    <Touchable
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
      <AppText variant="label" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
      {kind === 'menu' && <Icon name="expand" size={15} tone={tone} />}
    </Touchable>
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
    maxWidth: 280,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
