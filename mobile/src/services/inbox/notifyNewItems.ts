import { getCalendarDate } from '@prepline/domain';
import type { Notifications } from '@/device/notifications/types';
import { createNotifications } from '@/lib/inbox/createNotifications';
import { isEventInSet, listInboxItems } from '@/lib/inbox/inboxItems';
import { createVehicleIndex } from '@/lib/vehicles/createVehicleIndex';
import type { MemberServices } from '../openMemberServices';

/** Notifies a member who opted in of the inbox items that they have neither read nor been notified of. */
export async function notifyNewItems(
  { inbox, replica, clock }: MemberServices,
  notifications: Notifications,
): Promise<void> {
  const { readIds, notifiedIds, areNotificationsEnabled } = inbox.store.getState();
  const { view } = replica.store.getState();
  if (!view || !areNotificationsEnabled || !(await notifications.hasPermission())) return;

  const now = clock.getNow();
  const { timeZone } = view.workspace;
  const entries = createVehicleIndex(view.workspace)(view.vehicles);
  const knownIds = new Set([...readIds, ...notifiedIds]);
  const events = inbox.selectEvents({ ...view, entries, timeZone, today: getCalendarDate(now, timeZone), now });
  const newEvents = events.filter((event) => !isEventInSet(event, knownIds));
  if (newEvents.length === 0) return;

  for (const notification of createNotifications(listInboxItems(newEvents, view.settings)))
    await notifications.showNotification(notification);
  await inbox.markNotified(events.map((event) => event.id));
}
