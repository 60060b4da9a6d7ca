import type { ParkingFix } from '@prepline/domain';
import { calculateDistanceM, type Coordinate } from './geodesy';

export interface PositionFix extends Coordinate {
  accuracyM: number;
  timestampMs: number;
}

const MAX_GOOD_ACCURACY_M = 50;
const CACHE_TOLERANCE_MS = 2000;
const MIN_ARRIVAL_RADIUS_M = 5;
const MAX_ARRIVAL_RADIUS_M = 10;

export function isAccuracyPoor(accuracyM: number): boolean {
  return accuracyM > MAX_GOOD_ACCURACY_M;
}

/** Both platforms may start a watch with their last known position, measured before the vehicle was moved. */
export function isFixCached(fix: PositionFix, watchStartMs: number): boolean {
  return fix.timestampMs < watchStartMs - CACHE_TOLERANCE_MS;
}

/** Keeps the more accurate fix, unless the accuracy circles are disjoint, which means that the phone has moved. */
export function selectBestFix(current: PositionFix, next: PositionFix): PositionFix {
  const hasMoved = calculateDistanceM(current, next) > current.accuracyM + next.accuracyM;
  return hasMoved || next.accuracyM <= current.accuracyM ? next : current;
}

export function selectLatestFix(_current: PositionFix, next: PositionFix): PositionFix {
  return next;
}

/** Within the accuracy of the fix, the bearing is noise. */
export function hasArrived(fix: PositionFix, destination: Coordinate): boolean {
  const radiusM = Math.min(MAX_ARRIVAL_RADIUS_M, Math.max(MIN_ARRIVAL_RADIUS_M, fix.accuracyM));
  return !isAccuracyPoor(fix.accuracyM) && calculateDistanceM(fix, destination) <= radiusM;
}

/** Null when only a bay note was saved. */
export function getParkingCoordinate({ lat, lng }: ParkingFix): Coordinate | null {
  return lat === null || lng === null ? null : { lat, lng };
}
