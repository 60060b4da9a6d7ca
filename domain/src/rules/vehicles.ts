import { addMonths, parseISO } from 'date-fns';
import { normaliseRegistration, type Hold, type ParkingFix, type Vehicle, type VehicleFields } from '../model';

const SHORT_TEST_MONTHS = 6;

type SearchFields = Pick<VehicleFields, 'registration' | 'stockNo' | 'make' | 'model'>;

/** Folds the characters that are confused on a number plate: O with 0, and I with 1. */
export function createSearchKey(text: string): string {
  return normaliseRegistration(text).replaceAll('O', '0').replaceAll('I', '1');
}

/** Make and model are adjacent, so "ford focus" matches; the separator stops a match across other fields. */
export function createVehicleSearchKey({ registration, stockNo, make, model }: SearchFields): string {
  return createSearchKey(`${registration}|${stockNo ?? ''}|${make ?? ''}${model ?? ''}`);
}

export function findActiveVehicle(vehicles: Iterable<Vehicle>, registration: string): Vehicle | undefined {
  for (const vehicle of vehicles) {
    if (vehicle.registration === registration && vehicle.status !== 'archived') return vehicle;
  }
  return undefined;
}

export function findOpenHold(vehicle: Vehicle): Hold | undefined {
  return vehicle.holds.find((hold) => hold.endedAt === null);
}

/** The latest fix, unless the vehicle has moved to another site since. */
export function findCurrentParkingFix(vehicle: Vehicle): ParkingFix | undefined {
  let latestFix: ParkingFix | undefined;
  for (const fix of vehicle.parkingFixes) {
    if (!latestFix || fix.recordedAt >= latestFix.recordedAt) latestFix = fix;
  }
  return latestFix?.siteId === vehicle.siteId ? latestFix : undefined;
}

export function hasOutstandingRecall(vehicle: Pick<VehicleFields, 'recallStatus' | 'isRecallResolved'>): boolean {
  return vehicle.recallStatus === 'outstanding' && !vehicle.isRecallResolved;
}

/** True when the MOT has under six months left. */
export function isTestExpiringSoon(testExpiry: string, today: string): boolean {
  return parseISO(testExpiry) < addMonths(parseISO(today), SHORT_TEST_MONTHS);
}

export function isMileageBelowLastTest({
  mileage,
  lastTestMileage,
}: Pick<VehicleFields, 'mileage' | 'lastTestMileage'>): boolean {
  return mileage !== null && lastTestMileage !== null && mileage < lastTestMileage;
}
