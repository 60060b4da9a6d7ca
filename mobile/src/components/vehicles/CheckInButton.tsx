import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Divider } from '@/components/ui';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { checkInStrings } from '@/i18n/vehicles';

/** Floats over a list. It is docked below an empty state, which it would cover on a small phone. */
export function CheckInButton({ isFloating }: { isFloating: boolean }) {
  const button = (
    <Button
      label={checkInStrings.title}
      icon="add"
      style={isFloating && styles.floating}
      onPress={() => router.navigate('/check-in')}
    />
  );
  if (isFloating) return button;
  return (
    <>
      <Divider />
      <View style={styles.dock}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({
  dock: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  floating: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: '0 6px 16px rgba(79, 70, 229, 0.35)',
  },
});
