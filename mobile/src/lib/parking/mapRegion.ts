import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinate } from './geodesy';

/** A centre, with the full height and width in degrees. */
export interface MapRegion extends Coordinate {
  latDelta: number;
  lngDelta: number;
}

export interface MapSize {
  width: number;
  height: number;
}

const MIN_SPAN_M = 40;
const DEFAULT_PADDING_FACTOR = 2.2;
// Pins are drawn above their coordinates, so more of the padding goes at the top.
const NORTH_OFFSET_FRACTION = 0.17;
// Must contain every coordinate of a newly fitted region, or it would be refitted endlessly.
const INNER_FRACTION = 0.75;

function getLngScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

function getRange(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { centre: (min + max) / 2, span: max - min };
}

/** `coordinates` must not be empty. */
export function fitRegion(
  coordinates: readonly Coordinate[],
  { minSpanM = 0, paddingFactor = DEFAULT_PADDING_FACTOR } = {},
): MapRegion {
  const lat = getRange(coordinates.map((coordinate) => coordinate.lat));
  const lng = getRange(coordinates.map((coordinate) => coordinate.lng));
  const minLatDelta = Math.max(MIN_SPAN_M, minSpanM) / METRES_PER_DEGREE;
  return {
    lat: lat.centre + lat.span * NORTH_OFFSET_FRACTION,
    lng: lng.centre,
    latDelta: Math.max(lat.span * paddingFactor, minLatDelta),
    lngDelta: Math.max(lng.span * paddingFactor, minLatDelta / getLngScale(lat.centre)),
  };
}

/** What a map of `size` shows when it is asked for `region`. */
export function expandRegionToSize(region: MapRegion, { width, height }: MapSize): MapRegion {
  const lngScale = getLngScale(region.lat);
  const latPerPoint = Math.max(region.latDelta / height, (region.lngDelta * lngScale) / width);
  return { ...region, latDelta: latPerPoint * height, lngDelta: (latPerPoint * width) / lngScale };
}

/** The offset from the map's top left corner. The projection is linear, which holds at the scale of a site. */
export function projectCoordinate({ lat, lng }: Coordinate, visibleRegion: MapRegion, { width, height }: MapSize) {
  return {
    x: (0.5 + (lng - visibleRegion.lng) / visibleRegion.lngDelta) * width,
    y: (0.5 - (lat - visibleRegion.lat) / visibleRegion.latDelta) * height,
  };
}

/** `scale` resizes the region about its centre before the test. */
export function isInsideRegion({ lat, lng }: Coordinate, region: MapRegion, scale: number): boolean {
  return (
    Math.abs(lat - region.lat) <= (region.latDelta * scale) / 2 &&
    Math.abs(lng - region.lng) <= (region.lngDelta * scale) / 2
  );
}

/** True when a coordinate nears the edge of `current`, or `fitted` differs from it by more than a zoom level. */
export function shouldRefitRegion(current: MapRegion, fitted: MapRegion, coordinates: readonly Coordinate[]): boolean {
  const zoomRatio = Math.max(fitted.latDelta / current.latDelta, fitted.lngDelta / current.lngDelta);
  return (
    Math.abs(Math.log2(zoomRatio)) > 1 ||
    coordinates.some((coordinate) => !isInsideRegion(coordinate, current, INNER_FRACTION))
  );
}
