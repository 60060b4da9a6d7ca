import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATION_MS, RADIUS } from '@/constants/theme';

/** The key of the item that a recycled list row currently shows. */
export const ItemKeyContext = createContext<string | undefined>(undefined);

/** Counts changes of `value`. The count restarts when the row is recycled for another item. */
export function useChangeCount(value: string): number {
  const itemKey = use(ItemKeyContext);
  const [previous, setPrevious] = useState({ itemKey, value, changeCount: 0 });
  if (previous.itemKey !== itemKey) setPrevious({ itemKey, value, changeCount: 0 });
  else if (previous.value !== value) setPrevious({ itemKey, value, changeCount: previous.changeCount + 1 });
  return previous.changeCount;
}

/** Expands from its parent and fades, once. Reanimated skips it when the phone asks for reduced motion. */
export function ChangePulse({ colour }: { colour: string }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS.pulse })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.35 * (1 - progress.get()),
    transform: [{ scaleX: 1 + 0.2 * progress.get() }, { scaleY: 1 + 0.6 * progress.get() }],
  }));
  return <Animated.View testID="change-pulse" style={[styles.pulse, { backgroundColor: colour }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  pulse: { position: 'absolute', inset: 0, borderRadius: RADIUS.card, pointerEvents: 'none' },
});
