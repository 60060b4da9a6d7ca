import { getCalendarDate } from '@prepline/domain';
import type { Notifications } from '@/device/notifications/types';
import { createVehicleIndex } from '@/lib/vehicles/createVehicleIndex';
import { createNotifications } from '@/lib/inbox/createNotifications';
import type { MemberServices } from '../openMemberServices';
import { getInbox } from './getInbox';

/** Notifies a member who opted in of the inbox items that they have neither read nor been notified of. */
export async function notifyNewItems(memberServices: MemberServices, notifications: Notifications): Promise<void> {
  const inbox = getInbox(memberServices);
  await inbox.loading;
  const { readIds, notifiedIds, areNotificationsEnabled } = inbox.store.getState();
  const { view } = memberServices.replica.store.getState();
  if (!view || !areNotificationsEnabled || !(await notifications.hasPermission())) return;

  const now = memberServices.clock.getNow();
  const { timeZone } = view.workspace;
  const entries = createVehicleIndex(view.workspace)(view.vehicles);
  const knownIds = new Set([...readIds, ...notifiedIds]);
  const items = inbox.selectItems({ ...view, entries, timeZone, today: getCalendarDate(now, timeZone), now });
  const newItems = items.filter((item) => !knownIds.has(item.id));
  if (newItems.length === 0) return;

  for (const notification of createNotifications(newItems)) await notifications.showNotification(notification);
  await inbox.markNotified(items.map((item) => item.id));
}
