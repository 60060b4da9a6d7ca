import { findCurrentParkingFix, type Vehicle } from '@prepline/domain';
import { calculateDistanceM, type Coordinate } from './geodesy';
import { expandRegionToSize, isInsideRegion, projectCoordinate, type MapRegion, type MapSize } from './mapRegion';
import { memoiseByIdentity } from '@/lib/memoise';
import { getParkingCoordinate } from './positionFix';

export interface LotPin extends Coordinate {
  vehicle: Vehicle;
}

/** Drawn at its first pin. */
export type PinCluster = [LotPin, ...LotPin[]];

export const LOT_MARKER_SIZE = { width: 72, height: 48 };
const OVERSCAN_SCALE = 1.3;
const MAX_LISTED_CLUSTER_SIZE = 4;
const MIN_ZOOMABLE_RADIUS_M = 15;

const listVehiclePins = memoiseByIdentity((vehicle: Vehicle): LotPin[] => {
  const fix = findCurrentParkingFix(vehicle);
  const coordinate = fix && getParkingCoordinate(fix);
  return coordinate ? [{ ...coordinate, vehicle }] : [];
});

export function listLotPins(vehicles: readonly Vehicle[]): LotPin[] {
  return vehicles.flatMap(listVehiclePins);
}

/** Merges the visible pins whose markers would overlap, so the screen's area bounds the number of native markers. */
export function clusterPins(pins: readonly LotPin[], region: MapRegion, size: MapSize): PinCluster[] {
  const visibleRegion = expandRegionToSize(region, size);
  const markers: { x: number; y: number; cluster: PinCluster }[] = [];
  for (const pin of pins) {
    if (!isInsideRegion(pin, visibleRegion, OVERSCAN_SCALE)) continue;
    const { x, y } = projectCoordinate(pin, visibleRegion, size);
    const overlappedMarker = markers.find(
      (marker) => Math.abs(marker.x - x) < LOT_MARKER_SIZE.width && Math.abs(marker.y - y) < LOT_MARKER_SIZE.height,
    );
    if (overlappedMarker) overlappedMarker.cluster.push(pin);
    else markers.push({ x, y, cluster: [pin] });
  }
  return markers.map((marker) => marker.cluster);
}

/** False when a list is quicker, or when even the closest zoom might not separate the pins. */
export function shouldZoomIntoCluster(cluster: PinCluster): boolean {
  return (
    cluster.length > MAX_LISTED_CLUSTER_SIZE &&
    cluster.some((pin) => calculateDistanceM(cluster[0], pin) > MIN_ZOOMABLE_RADIUS_M)
  );
}
