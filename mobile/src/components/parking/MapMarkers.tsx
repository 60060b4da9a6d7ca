import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MAP_COLOURS } from '@/constants/mapColours';
import { PLATE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { LOT_MARKER_SIZE } from '@/lib/parking/lotPins';

export function PinMarker() {
  return (
    <Svg width={48} height={48} viewBox="0 0 48 48">
      <Path
        d="M24 46C19 38 9 29 9 18a15 15 0 0 1 30 0c0 11-10 20-15 28Z"
        fill={MAP_COLOURS.pin}
        stroke={MAP_COLOURS.outline}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={18} r={5} fill={MAP_COLOURS.outline} />
    </Svg>
  );
}

export function UserMarker() {
  return (
    <Svg width={36} height={36} viewBox="0 0 36 36">
      <Circle cx={18} cy={18} r={18} fill={MAP_COLOURS.userHalo} />
      <Circle cx={18} cy={18} r={8} fill={MAP_COLOURS.user} stroke={MAP_COLOURS.outline} strokeWidth={3} />
    </Svg>
  );
}

export function PlateMarker({ plate }: { plate: string }) {
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={styles.plate}>
        <Text allowFontScaling={false} numberOfLines={1} adjustsFontSizeToFit style={styles.plateText}>
          {plate}
        </Text>
      </View>
      <Svg width={12} height={8} viewBox="0 0 12 8">
        <Path d="M0 0h12L6 8Z" fill={PLATE.background} stroke={PLATE.text} />
      </Svg>
    </View>
  );
}

export function ClusterMarker({ count }: { count: number }) {
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={styles.cluster}>
        <Text allowFontScaling={false} style={styles.clusterText}>
          {count}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...LOT_MARKER_SIZE, alignItems: 'center', justifyContent: 'flex-end' },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: PLATE.text,
    backgroundColor: PLATE.background,
  },
  plateText: { fontFamily: PLATE.fontFamily, fontSize: 13, lineHeight: 20, color: PLATE.text },
  cluster: {
    minWidth: 38,
    height: 38,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: MAP_COLOURS.outline,
    backgroundColor: MAP_COLOURS.pin,
  },
  clusterText: { ...TYPOGRAPHY.bodyStrong, color: MAP_COLOURS.outline },
});
