import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Scrolls once to a direct child of the scroll view, if `isEnabled` is true at the first render. */
export function useInitialScroll(isEnabled: boolean) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isPending = useRef(isEnabled);

  function onTargetLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isPending.current) return;
    isPending.current = false;
    scrollRef.current?.scrollTo({ y: layout.y, animated: false });
  }

  return { scrollRef, onTargetLayout };
}
