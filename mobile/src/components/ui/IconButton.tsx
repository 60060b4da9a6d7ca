import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { TextTone } from './AppText';
import { CountBadge } from './CountBadge';
import { useIsFieldsetDisabled } from './Fieldset';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: TextTone;
  badgeCount?: number;
  /** Omits the tile behind the icon. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  badgeCount = 0,
  isPlain,
  isDisabled: isDisabledByProp,
}: IconButtonProps) {
  const theme = useTheme();
  const isDisabled = useIsFieldsetDisabled() || isDisabledByProp;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        !isPlain && { backgroundColor: theme.surface, borderColor: theme.border },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE.standard,
    height: TARGET_SIZE.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.4 },
});
