import { useDebouncedValue } from './useDebouncedValue';

const GUARD_MS = 700;

/**
 * True for a moment after `value` changes. A control that reverses its own action, such as Clock in and Clock out,
 * ignores presses meanwhile, so that a gloved double tap counts once.
 */
export function useRepeatGuard(value: string | boolean | undefined): boolean {
  return useDebouncedValue(value, GUARD_MS) !== value;
}
