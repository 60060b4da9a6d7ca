import { StyleSheet, View } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface Bar {
  id: string;
  label: string;
  value: number;
  valueLabel: string;
  detail?: string;
  colour?: string;
  /** A part of `value`, drawn solid over a translucent whole. */
  partValue?: number;
  /** A reference value, drawn as a line across the bar. */
  markerValue?: number;
}

const BAR_HEIGHT = 12;

export function BarRow({ bar, maxValue }: { bar: Bar; maxValue: number }) {
  const theme = useTheme();
  const { label, value, valueLabel, detail, colour = theme.actionFill, partValue = value, markerValue } = bar;
  const getLength = (length: number) => `${maxValue === 0 ? 0 : (length / maxValue) * 100}%` as const;

  return (
    <Column gap="xs" accessible>
      <Row align="baseline" isWrapping gap="none" style={styles.heading}>
        <AppText numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{valueLabel}</AppText>
      </Row>
      {(value > 0 || partValue > 0) && (
        <View style={styles.track}>
          <View style={[styles.bar, styles.translucent, { width: getLength(value), backgroundColor: colour }]} />
          <View style={[styles.bar, { width: getLength(partValue), backgroundColor: colour }]} />
          {markerValue !== undefined && (
            <View style={[styles.marker, { left: getLength(markerValue), backgroundColor: theme.text }]} />
          )}
        </View>
      )}
      {detail ? (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 0, flexBasis: '50%' },
  track: { height: BAR_HEIGHT },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: 4 },
  translucent: { opacity: 0.4, minWidth: 4 },
  marker: { position: 'absolute', top: -3, width: 2, height: BAR_HEIGHT + 6, marginLeft: -2, borderRadius: 1 },
});
