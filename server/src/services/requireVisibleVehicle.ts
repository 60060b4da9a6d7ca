import { canViewVehicle, type MemberScope, type Vehicle } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import { findVehicle } from '../queries/vehicles';

/** A vehicle outside the member's scope gets the same error as one that does not exist. */
export async function requireVisibleVehicle(
  transaction: Transaction,
  member: MemberScope,
  vehicleId: string,
): Promise<Vehicle> {
  const vehicle = await findVehicle(transaction, vehicleId);
  if (!vehicle || !canViewVehicle(member, vehicle))
    throw new HttpError(404, 'not_found', `vehicleId ${vehicleId} does not exist in the member's scope`);
  return vehicle;
}
