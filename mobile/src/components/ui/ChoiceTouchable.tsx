import { useAdapters } from '@/hooks/useServices';
import { useIsFieldsetDisabled } from './Fieldset';
import { Touchable, type TouchableProps } from './Touchable';

/** Adds a selection haptic. `Touchable` cannot, because the crash screen renders it without the adapters. */
export function ChoiceTouchable({ onPress, disabled, ...props }: TouchableProps) {
  const { playHaptic } = useAdapters();
  const isDisabled = useIsFieldsetDisabled() || disabled;
  function handlePress(): void {
    playHaptic('selection');
    onPress?.();
  }
  return <Touchable {...props} disabled={isDisabled} onPress={handlePress} />;
}
