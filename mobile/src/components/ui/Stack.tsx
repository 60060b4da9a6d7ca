import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, type Spacing } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: Spacing | 'none';
  /** Fills the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: StackProps) {
  return <View {...props} style={[gap !== 'none' && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} />;
}

interface RowProps extends StackProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch' | 'baseline';
  justify?: 'flex-start' | 'center' | 'space-between' | 'flex-end';
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, isWrapping, style, ...props }: RowProps) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, { alignItems: align, justifyContent: justify }, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
