import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 720;

/** True on a small phone, where a screen compacts itself so that its main content needs no scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
