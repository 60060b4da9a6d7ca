import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE, RADIUS, SPACING, TARGET_SIZE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => unknown;
  /** Shows what `onPress` does. */
  actionIcon?: IconName;
  /** In a header or footer. */
  isPinned?: boolean;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  action: 'info',
  success: 'success',
  warning: 'warning',
  danger: 'error',
};

export function Banner({
  message,
  detail,
  tone = 'neutral',
  icon,
  onPress,
  actionIcon = 'forward',
  isPinned,
}: BannerProps) {
  const maxFontScale = isPinned ? MAX_PINNED_FONT_SCALE : MAX_FONT_SCALE;
  const style = [styles.banner, { backgroundColor: useTheme().tones[tone].background }];
  const content = (
    <>
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} tone={tone} />
      <Column gap="none" isFlexible>
        <AppText variant="label" tone={tone} maxFontSizeMultiplier={maxFontScale}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone={tone} maxFontSizeMultiplier={maxFontScale}>
            {detail}
          </AppText>
        ) : null}
      </Column>
    </>
  );
  if (!onPress)
    return (
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <Icon name={actionIcon} size={18} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  pressable: { minHeight: TARGET_SIZE.standard },
});
