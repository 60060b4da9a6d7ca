import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { ChangePulse, useChangeCount } from './ChangePulse';
import { Icon } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const theme = useTheme();
  // The label is not compared, because it can contain a running timer.
  const changeCount = useChangeCount(`${tone} ${icon}`);
  return (
    <View style={[styles.badge, { backgroundColor: theme.tones[tone].background }]}>
      {changeCount > 0 && <ChangePulse key={changeCount} colour={theme.tones[tone].text} />}
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="captionStrong" tone={tone} numberOfLines={3}>
        {label}
      </AppText>
    </View>
  );
}

/** An outlined badge with a user-chosen colour, which is never the only cue. */
export function ColourBadge({ label, colour }: { label: string; colour: string }) {
  const theme = useTheme();
  return (
    <View style={[styles.badge, styles.outlined, { backgroundColor: theme.background, borderColor: theme.border }]}>
      <ColourDot colour={colour} />
      <AppText variant="captionStrong" numberOfLines={2}>
        {label}
      </AppText>
    </View>
  );
}

export function ColourDot({ colour, size = 10 }: { colour: string; size?: number }) {
  return <View style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor: colour }} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  outlined: { borderWidth: 1, paddingVertical: SPACING.xs - 1 },
});
