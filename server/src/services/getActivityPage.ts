import { canViewVehicle } from '@prepline/domain';
import { HttpError } from '../core/HttpError';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { listActivityEventsBefore } from '../queries/activityEvents';
import { findVehicle } from '../queries/vehicles';
import type { ActivityPage } from '../schemas/activity';
import { readAsMember } from './transactions';

const PAGE_SIZE = 50;

export function getActivityPage(
  dependencies: Dependencies,
  identity: Identity,
  vehicleId: string,
  beforeSequence: number,
): Promise<ActivityPage> {
  return readAsMember(dependencies, identity, async (transaction, caller) => {
    const vehicle = await findVehicle(transaction, vehicleId);
    if (!vehicle || !canViewVehicle(caller.member, vehicle))
      throw new HttpError(404, 'not_found', `vehicleId ${vehicleId} does not exist in the member's scope`);
    const events = await listActivityEventsBefore(transaction, vehicleId, beforeSequence, PAGE_SIZE + 1);
    return { events: events.slice(0, PAGE_SIZE), hasMore: events.length > PAGE_SIZE };
  });
}
