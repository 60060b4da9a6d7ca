import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

const useClearanceStore = create<{ clearances: { height: number }[] }>(() => ({ clearances: [] }));

/** Keeps toasts out of the `height` dp above the bottom safe area, while the caller's screen is in front. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const clearance = { height };
      useClearanceStore.setState(({ clearances }) => ({ clearances: [...clearances, clearance] }));
      return () =>
        useClearanceStore.setState(({ clearances }) => ({
          clearances: clearances.filter((other) => other !== clearance),
        }));
    }, [height]),
  );
}

export function useToastOffset(): number {
  return useClearanceStore(({ clearances }) => Math.max(0, ...clearances.map(({ height }) => height)));
}
