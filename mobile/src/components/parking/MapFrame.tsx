import { StyleSheet, View, type ViewProps } from 'react-native';
import { MAP_COLOURS } from '@/constants/mapColours';
import { RADIUS } from '@/constants/theme';

/** The rounded card around a map and its overlays. It grows to fill its parent. */
export function MapFrame({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.frame, style]} />;
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: MAP_COLOURS.ground },
});
