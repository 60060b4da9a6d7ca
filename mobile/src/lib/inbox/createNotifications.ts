import type { LocalNotification } from '@/device/notifications/types';
import { inboxStrings } from '@/i18n/inbox';
import { joinDetails } from '@/lib/text';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import type { InboxItem } from './types';

const MAX_SEPARATE_NOTIFICATIONS = 3;

export function formatItemHeading({ registration, title }: InboxItem): string {
  return joinDetails(registration && formatRegistration(registration), title);
}

/** One notification an item, or a single summary when there are many. */
export function createNotifications(items: readonly InboxItem[]): LocalNotification[] {
  if (items.length <= MAX_SEPARATE_NOTIFICATIONS) {
    return items.map((item) => ({
      title: formatItemHeading(item),
      body: item.detail,
      target: { path: item.path, itemId: item.id },
    }));
  }
  const body = items.slice(0, MAX_SEPARATE_NOTIFICATIONS).map(formatItemHeading).join('\n');
  return [{ title: inboxStrings.formatSummaryTitle(items.length), body, target: { path: '/inbox' } }];
}
