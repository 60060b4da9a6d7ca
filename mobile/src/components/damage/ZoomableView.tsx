import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Limits a pan along one axis, so that the content stays on screen. */
function clampOffset(offset: number, scale: number, length: number): number {
  'worklet';
  const limit = ((scale - 1) * length) / 2;
  return clamp(offset, -limit, limit);
}

/** Pinch or double-tap to zoom and drag to pan. While not zoomed, a horizontal swipe calls `onSwipe` with 1 or -1. */
export function ZoomableView({ onSwipe, children }: { onSwipe: (step: number) => void; children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + changeY, scale.get(), height));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), scale.get(), width) },
      { translateY: clampOffset(offsetY.get(), scale.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
