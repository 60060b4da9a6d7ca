import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => unknown;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const theme = useTheme();
  const cardStyle = [styles.card, { backgroundColor: theme.surface, borderColor: theme.border }, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={cardStyle} /> : <View {...props} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg - 2, borderRadius: RADIUS.card, borderWidth: 1 },
});
