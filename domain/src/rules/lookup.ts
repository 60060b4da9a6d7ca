import type { Vehicle, VehicleLookup } from '../model';

/** Fills only fields that are empty and were never edited: look-up values lose to every user edit. */
function fillEmptyFields(vehicle: Vehicle, lookup: VehicleLookup): Vehicle {
  const fillableEntries = Object.entries(lookup).filter(([field]) => {
    const value = vehicle[field as keyof VehicleLookup];
    const isEmpty = value === null || (Array.isArray(value) && value.length === 0);
    return isEmpty && vehicle.fieldUpdatedAt[field] === undefined;
  });
  return { ...vehicle, ...Object.fromEntries(fillableEntries) };
}

/** True when a test job passed after the last manual edit of the test fields, which makes the stored ones obsolete. */
function hasNewerTestPass(vehicle: Vehicle): boolean {
  const { testExpiry = '', testStatus = '' } = vehicle.fieldUpdatedAt;
  return vehicle.jobs.some(
    ({ testResult, completedAt }) =>
      testResult === 'pass' && completedAt !== null && completedAt > testExpiry && completedAt > testStatus,
  );
}

/** Applies a finished background look-up. `lookup` is null when the registration is unknown, which is final. */
export function applyLookupResult(vehicle: Vehicle, lookup: VehicleLookup | null): Vehicle {
  const settledVehicle = { ...vehicle, lookupPending: false };
  if (lookup === null) return settledVehicle;
  const filledVehicle = fillEmptyFields(settledVehicle, lookup);
  if (!hasNewerTestPass(vehicle)) return filledVehicle;

  const { testExpiry, testStatus, advisories } = lookup;
  const recallStatus = lookup.recallStatus === 'unavailable' ? filledVehicle.recallStatus : lookup.recallStatus;
  const isRecallResolved = vehicle.isRecallResolved && recallStatus === vehicle.recallStatus;
  return { ...filledVehicle, testExpiry, testStatus, advisories, recallStatus, isRecallResolved };
}
