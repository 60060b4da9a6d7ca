import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  colour?: string;
  trackColour?: string;
}

export function ProgressBar({ label, fraction, colour, trackColour }: ProgressBarProps) {
  const theme = useTheme();
  const percentage = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: trackColour ?? theme.borderStrong }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colour ?? theme.actionFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });
