import { listStateRequirements } from './listStateRequirements';
import { parsePath } from './parsePath';
import type { Operation } from './types';

/** The id of the vehicle that `operation` addresses, if it reads and changes no other vehicle and no clock entry. */
export function findIsolatedVehicleId(operation: Operation): string | undefined {
  const isRestore = operation.op === 'delete' && parsePath(operation.path)?.pattern === 'vehicles/{id}/archive';
  const { vehicleIds, registrations, uids } = listStateRequirements([operation], { uid: '', now: operation.createdAt });
  return isRestore || registrations.length > 0 || uids.length > 0 ? undefined : vehicleIds[0];
}
