import type { Vehicle } from '@prepline/domain';
import { findStrings } from '@/i18n/parking';
import { formatMakeAndModel, formatRecordText } from '@/lib/vehicles/vehicleText';
import { normaliseDegrees, type Coordinate } from './geodesy';

const METRES_PER_MILE = 1609.344;

function getSectorName(names: readonly string[], degrees: number): string {
  const sectorDegrees = 360 / names.length;
  return names[Math.floor(normaliseDegrees(degrees + sectorDegrees / 2) / sectorDegrees)]!;
}

export function isWalkingDistance(distanceM: number): boolean {
  return Math.round(distanceM) < 1000;
}

/** "38 m" on foot, "2.4 miles" from 1 km. */
export function formatDistance(distanceM: number): string {
  if (isWalkingDistance(distanceM)) return `${Math.round(distanceM)} m`;
  const miles = distanceM / METRES_PER_MILE;
  return findStrings.formatMiles(miles.toFixed(miles < 10 ? 1 : 0));
}

export function formatAccuracy(accuracyM: number): string {
  return `±${Math.max(1, Math.round(accuracyM))}\u00a0m`;
}

/** "Ahead, to your right", or "Head north-east (41°)" when the phone reports no heading. */
export function describeDirection(bearing: number, heading: number | null): string {
  if (heading !== null) return getSectorName(findStrings.relativeDirections, bearing - heading);
  return findStrings.formatBearing(getSectorName(findStrings.compassPoints, bearing), Math.round(bearing) % 360);
}

/** "Blue Ford Focus", or empty when nothing is known. */
export function formatVehicleAppearance(vehicle: Vehicle): string {
  return `${formatRecordText(vehicle.colour)} ${formatMakeAndModel(vehicle)}`.trim();
}

/** "53.7797° N, 1.5725° W" */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
}
