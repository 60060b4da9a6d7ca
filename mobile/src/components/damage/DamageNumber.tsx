import type { Severity } from '@prepline/domain';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui';
import { SEVERITY_MARKER_COLOURS } from '@/constants/carDiagram';
import { RADIUS } from '@/constants/theme';

export const DAMAGE_NUMBER_SIZE = 28;
export const SEVERITY_TONES = { minor: 'warning', moderate: 'warning', major: 'danger' } as const;

/** Links an item in a list to its marker on the diagram. */
export function DamageNumber({
  itemNumber,
  severity,
  style,
}: {
  itemNumber: number;
  severity: Severity;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <View style={[styles.circle, { backgroundColor: SEVERITY_MARKER_COLOURS[severity] }, style]}>
      <AppText variant="label" tone="onFill" allowFontScaling={false}>
        {itemNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DAMAGE_NUMBER_SIZE,
    height: DAMAGE_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
