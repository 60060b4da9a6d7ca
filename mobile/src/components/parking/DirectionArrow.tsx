import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { getShortestTurn } from '@/lib/parking/geodesy';

const TURN_DURATION_MS = 150;

/** Points `degrees` clockwise from the top of the screen. */
export function DirectionArrow({ degrees }: { degrees: number }) {
  const theme = useTheme();
  // Not normalised: a turn from 359° to 1° animates to 361°.
  const rotation = useSharedValue(degrees);
  useEffect(() => {
    const current = rotation.get();
    rotation.set(withTiming(current + getShortestTurn(current, degrees), { duration: TURN_DURATION_MS }));
  }, [degrees, rotation]);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  return (
    <Animated.View testID="direction-arrow" style={style}>
      <Svg width={56} height={56} viewBox="0 0 56 56">
        <Path
          d="M28 49V8M12 24 28 8l16 16"
          fill="none"
          stroke={theme.onFill}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
