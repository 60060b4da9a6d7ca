import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';

/** Sits on the top right corner of its parent, whose label should include the count. */
export function CountBadge({ count }: { count: number }) {
  const theme = useTheme();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: theme.dangerFill }]}>
      <AppText variant="micro" tone="onFill" maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
