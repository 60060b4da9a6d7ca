import { useAdapters } from '@/hooks/useServices';
import { Touchable, type TouchableProps } from './Touchable';

/** Adds a selection haptic. `Touchable` cannot, because the crash screen renders it without the adapters. */
export function ChoiceTouchable({ onPress, ...props }: TouchableProps) {
  const { playHaptic } = useAdapters();
  function handlePress(): void {
    playHaptic('selection');
    onPress?.();
  }
  return <Touchable {...props} onPress={handlePress} />;
}
