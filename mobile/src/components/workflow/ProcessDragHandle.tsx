import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useCommonValuesContext } from 'react-native-sortables';
import { Icon } from '@/components/ui';
import { TARGET_SIZE } from '@/constants/theme';

/** Hidden until the list has switched to absolute layout, because the list ignores a drag that starts earlier. */
export function ProcessDragHandle({ processId }: { processId: string }) {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: usesAbsoluteLayout.value ? 1 : 0,
    pointerEvents: usesAbsoluteLayout.value ? 'auto' : 'none',
  }));

  return (
    <Sortable.Handle>
      <Animated.View testID={`drag-handle-${processId}`} style={[styles.handle, visibilityStyle]}>
        <Icon name="dragHandle" size={26} tone="secondary" />
      </Animated.View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { width: TARGET_SIZE.standard, height: 60, alignItems: 'center', justifyContent: 'center' },
});
