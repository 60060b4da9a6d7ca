import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function EventIcon({ icon, tone, size }: { icon: IconName; tone: Tone; size: number }) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
