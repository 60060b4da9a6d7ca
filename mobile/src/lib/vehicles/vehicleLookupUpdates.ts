import type { Vehicle, VehicleLookup, VehicleUpdate } from '@prepline/domain';

/**
 * What changes with a corrected registration. Without a `replacement` record, a clear recall check is reset, because
 * it applies only to the registration that was looked up. An outstanding recall is kept.
 */
export function createCorrectionUpdate(vehicle: Vehicle, replacement: VehicleLookup | undefined): VehicleUpdate {
  if (replacement) return { ...replacement, isRecallResolved: false, lookupPending: false };
  const isRecallClear = vehicle.recallStatus === 'none_found' || vehicle.recallStatus === 'repaired';
  return isRecallClear ? { recallStatus: null } : {};
}

/** The MOT and recall fields of a repeated look-up. An unavailable recall check leaves the stored result. */
export function createHistoryUpdate(vehicle: Vehicle, lookup: VehicleLookup): VehicleUpdate {
  const { testExpiry, testStatus, advisories, lastTestMileage, recallStatus } = lookup;
  const hasNewRecallStatus = recallStatus !== 'unavailable' && recallStatus !== vehicle.recallStatus;
  return {
    testExpiry,
    testStatus,
    advisories,
    lastTestMileage,
    ...(hasNewRecallStatus && { recallStatus, isRecallResolved: false }),
  };
}

export function createDescriptionUpdate({ make, model, colour, fuelType, year }: VehicleLookup): VehicleUpdate {
  return { make, model, colour, fuelType, year };
}
