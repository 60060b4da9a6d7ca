import type { Operation, Vehicle, VehicleUpdate } from '@prepline/domain';

const TYPED_FIELDS = ['stockNo', 'mileage', 'keyTag', 'vin'] as const;

/**
 * The details of a duplicate `checkIn` that are null on `existingVehicle`, except those that one of `dependants`
 * edits afterwards. Null when there are none.
 */
export function pickMissingDetails(
  checkIn: Operation,
  dependants: readonly Operation[],
  existingVehicle: Vehicle,
): VehicleUpdate | null {
  const edits = dependants.filter(({ path }) => path === checkIn.path);
  const entries = TYPED_FIELDS.filter((field) => existingVehicle[field] === null)
    .filter((field) => !edits.some(({ payload }) => field in payload))
    .map((field) => [field, checkIn.payload[field] ?? null])
    .filter(([, value]) => value !== null);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
