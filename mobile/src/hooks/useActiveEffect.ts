import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAdapters } from './useServices';

/** Runs a memoised `effect` while the screen has focus and the app is in the foreground. */
export function useActiveEffect(effect: () => (() => void) | undefined): void {
  const { lifecycle } = useAdapters();
  useFocusEffect(
    useCallback(() => {
      let stopEffect = effect();
      const unsubscribe = lifecycle.subscribeToForeground((isForeground) => {
        stopEffect?.();
        stopEffect = isForeground ? effect() : undefined;
      });
      return () => {
        unsubscribe();
        stopEffect?.();
      };
    }, [effect, lifecycle]),
  );
}
