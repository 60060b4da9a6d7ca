import { isVehicleOverdue } from '@prepline/domain';
import { inboxItemStrings as strings } from '@/i18n/inbox';
import { memoiseByIdentity, memoiseByKey } from '@/lib/memoise';
import { joinDetails } from '@/lib/text';
import type { IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';
import { managesSite } from './managesSite';
import type { InboxContext, InboxEvent } from './types';

/** Every settings edit describes each event again, and recasing the name is most of that work. */
const getMakeAndModel = memoiseByKey(new WeakMap<object, string>(), formatMakeAndModel);

/** Separate from the other manager rules, because only this one depends on the workspace's `targetDays`. */
export function createOverdueSelector({ member, today, getDayEnd, formatDueDate }: InboxContext) {
  const getEvent = memoiseByIdentity(({ vehicle, dueDate }: IndexedVehicle): InboxEvent => ({
    id: `overdue/${vehicle.id}/${dueDate}`,
    kind: 'overdue',
    occurredAt: getDayEnd(dueDate),
    registration: vehicle.registration,
    describe: () => ({
      title: vehicle.isSold ? strings.soldOverdue : strings.overdue,
      detail: joinDetails(getMakeAndModel(vehicle), strings.formatWasDue(formatDueDate(dueDate))),
      path: `/vehicles/${vehicle.id}`,
    }),
  }));

  return (entries: readonly IndexedVehicle[]): InboxEvent[] =>
    entries
      .filter(
        ({ vehicle, dueDate }) => isVehicleOverdue(vehicle, dueDate, today) && managesSite(member, vehicle.siteId),
      )
      .map(getEvent);
}
