import { useState } from 'react';
import type { TextInput } from 'react-native';

/** Returns a function giving the props that make a field's return key focus the next one, and the last one submit. */
export function useFocusOrder(fieldCount: number, onSubmit: () => void) {
  const [inputs] = useState(() => new Map<number, TextInput | null>());

  return (index: number) => {
    const isLast = index === fieldCount - 1;
    return {
      ref: (input: TextInput | null) => void inputs.set(index, input),
      returnKeyType: isLast ? ('go' as const) : ('next' as const),
      submitBehavior: isLast ? ('blurAndSubmit' as const) : ('submit' as const),
      onSubmitEditing: () => (isLast ? onSubmit() : inputs.get(index + 1)?.focus()),
    };
  };
}
