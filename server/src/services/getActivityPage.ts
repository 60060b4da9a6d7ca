import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { listActivityEventsBefore } from '../queries/activityEvents';
import type { ActivityPage } from '../schemas/activity';
import { requireVisibleVehicle } from './requireVisibleVehicle';
import { readAsMember } from './transactions';

const PAGE_SIZE = 50;

export function getActivityPage(
  dependencies: Dependencies,
  identity: Identity,
  vehicleId: string,
  beforeSequence: number,
): Promise<ActivityPage> {
  return readAsMember(dependencies, identity, async (transaction, caller) => {
    await requireVisibleVehicle(transaction, caller.member, vehicleId);
    const events = await listActivityEventsBefore(transaction, vehicleId, beforeSequence, PAGE_SIZE + 1);
    return { events: events.slice(0, PAGE_SIZE), hasMore: events.length > PAGE_SIZE };
  });
}
