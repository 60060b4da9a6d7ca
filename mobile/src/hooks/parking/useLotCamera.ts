import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Coordinate } from '@/lib/parking/geodesy';
import { fitRegion } from '@/lib/parking/mapRegion';

const FIT_OPTIONS = { paddingFactor: 1.5 };

/** Fits the lot map to `pins` when their bounds change, as after a search. Other updates leave the user's view alone. */
export function useLotCamera(pins: readonly Coordinate[]) {
  const bounds = fitRegion(pins, FIT_OPTIONS);
  const [previousBounds, setPreviousBounds] = useState(bounds);
  const [targetRegion, setTargetRegion] = useState(bounds);
  const [visibleRegion, setVisibleRegion] = useState(bounds);

  function showPins(shownPins: readonly Coordinate[]): void {
    const region = fitRegion(shownPins, FIT_OPTIONS);
    setTargetRegion(region);
    setVisibleRegion(region);
  }

  if (!shallow(bounds, previousBounds)) {
    setPreviousBounds(bounds);
    showPins(pins);
  }
  return { targetRegion, visibleRegion, setVisibleRegion, showPins };
}
