import { findCurrentParkingFix, type Site, type Vehicle } from '@prepline/domain';
import { memoiseByIdentity } from '@/lib/memoise';
import { memoiseFlatMap } from '@/lib/memoiseFlatMap';
import { sortByName } from '@/lib/settingNames';
import { calculateDistanceM, type Coordinate } from './geodesy';
import { expandRegionToSize, isInsideRegion, projectCoordinate, type MapRegion, type MapSize } from './mapRegion';
import { getParkingCoordinate } from './positionFix';

export interface LotPin extends Coordinate {
  vehicle: Vehicle;
}

interface Lot {
  site: Site;
  pins: LotPin[];
  unmappedCount: number;
}

/** Drawn at its first pin. */
export type PinCluster = [LotPin, ...LotPin[]];

export const LOT_MARKER_SIZE = { width: 72, height: 48 };
const OVERSCAN_SCALE = 1.3;
const MAX_LISTED_CLUSTER_SIZE = 4;
const MIN_ZOOMABLE_RADIUS_M = 15;

const listLocations = memoiseFlatMap(
  memoiseByIdentity((vehicle: Vehicle) => {
    const fix = findCurrentParkingFix(vehicle);
    const coordinate = fix && getParkingCoordinate(fix);
    return { siteId: vehicle.siteId, pin: coordinate && { ...coordinate, vehicle } };
  }),
);

/** The sites that have a pin, by name. */
export function listLots(sites: readonly Site[], vehicles: readonly Vehicle[]): Lot[] {
  const lots = new Map<string, Lot>(sortByName(sites).map((site) => [site.id, { site, pins: [], unmappedCount: 0 }]));
  for (const { siteId, pin } of listLocations(vehicles)) {
    const lot = lots.get(siteId);
    if (!lot) continue;
    if (pin) lot.pins.push(pin);
    else lot.unmappedCount += 1;
  }
  return [...lots.values()].filter(({ pins }) => pins.length > 0);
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
