export interface Coordinate {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

function convertToRadians(from: Coordinate, to: Coordinate) {
  return {
    fromLat: from.lat * RADIANS_PER_DEGREE,
    toLat: to.lat * RADIANS_PER_DEGREE,
    lngDifference: (to.lng - from.lng) * RADIANS_PER_DEGREE,
  };
}

/** Returns the equivalent angle from 0 up to 360. */
export function normaliseDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The signed turn from one direction to another, from -180 up to 180. Positive is clockwise. */
export function getShortestTurn(fromDegrees: number, toDegrees: number): number {
  return normaliseDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** Haversine distance. The spherical model's error across a site is far below that of GPS. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  const { fromLat, toLat, lngDifference } = convertToRadians(from, to);
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 + Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lngDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial great-circle bearing, in degrees clockwise from true north. */
export function calculateBearing(from: Coordinate, to: Coordinate): number {
  const { fromLat, toLat, lngDifference } = convertToRadians(from, to);
  const east = Math.sin(lngDifference) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDifference);
  return normaliseDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}
