import { useTheme } from './useTheme';

export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().background } };
}
