import { useState } from 'react';
import type { Coordinate } from '@/lib/parking/geodesy';
import { fitRegion, shouldRefitRegion, type MapRegion } from '@/lib/parking/mapRegion';

/** A region around moving coordinates that changes only when it must, so that the map does not shift at each fix. */
export function useFittedRegion(coordinates: readonly Coordinate[], minSpanM: number): MapRegion {
  const fittedRegion = fitRegion(coordinates, { minSpanM });
  const [region, setRegion] = useState(fittedRegion);
  if (shouldRefitRegion(region, fittedRegion, coordinates)) setRegion(fittedRegion);
  return region;
}
