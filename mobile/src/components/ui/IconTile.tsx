import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';

const DIMENSIONS = {
  small: { side: 36, iconSize: 20, borderRadius: 10 },
  medium: { side: 52, iconSize: 28, borderRadius: 16 },
  large: { side: 72, iconSize: 34, borderRadius: 24 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({ icon, tone = 'action', size = 'small' }: IconTileProps) {
  const { side, iconSize, borderRadius } = DIMENSIONS[size];
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={iconSize} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
