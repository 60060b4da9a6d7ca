import { addCalendarDays, compareStrings, getDayStart, type Settings, type WorkspaceState } from '@prepline/domain';
import { startOfMinute } from 'date-fns';
import type { IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';
import { memoiseByIdentity, memoiseByKey, memoiseLast } from '../memoise';
import { formatDate } from '../time';
import { listClockItems } from './listClockItems';
import { listVehicleItems } from './listVehicleItems';
import type { InboxContext, InboxItem } from './types';

export const MAX_INBOX_ITEM_COUNT = 500;
const RETENTION_DAYS = 14;

export interface InboxSource extends Pick<WorkspaceState, 'settings' | 'clockEntries'> {
  entries: readonly IndexedVehicle[];
  timeZone: string;
  today: string;
  now: string;
}

/**
 * Returns a function that lists a member's inbox, newest first. Callers share one result, and a change to one vehicle
 * derives only that vehicle's items again.
 */
export function createInboxSelector(uid: string): (source: InboxSource) => readonly InboxItem[] {
  const getScope = memoiseLast(
    (settings: Settings, timeZone: string, today: string) => {
      const member = settings.members.find((candidate) => candidate.uid === uid);
      if (!member) throw new Error(`settings.members does not contain uid ${uid}`);
      const context: InboxContext = {
        member,
        settings,
        timeZone,
        today,
        recentSince: getDayStart(addCalendarDays(today, -RETENTION_DAYS), timeZone),
        getDayStart: memoiseByKey(new Map(), (date: string) => getDayStart(date, timeZone)),
        formatDueDate: memoiseByKey(new Map(), (date: string) => formatDate(date, 'd MMM')),
      };
      return {
        context,
        getVehicleItems: memoiseByIdentity((entry: IndexedVehicle) => listVehicleItems(entry, context)),
        getClockItems: memoiseLast((clockEntries: InboxSource['clockEntries'], minute: string) =>
          listClockItems(clockEntries.values(), context, minute),
        ),
      };
    },
    // Inbox rules read no other setting.
    ({ members, processes }, timeZone, today) => [members, processes, timeZone, today],
  );

  const listItems = memoiseLast(
    (
      scope: ReturnType<typeof getScope>,
      entries: InboxSource['entries'],
      clockEntries: InboxSource['clockEntries'],
      minute: string,
    ) =>
      [...entries.flatMap(scope.getVehicleItems), ...scope.getClockItems(clockEntries, minute)]
        .sort((first, second) => compareStrings(second.occurredAt, first.occurredAt))
        .slice(0, MAX_INBOX_ITEM_COUNT),
  );

  return ({ settings, timeZone, today, entries, clockEntries, now }) =>
    listItems(getScope(settings, timeZone, today), entries, clockEntries, startOfMinute(now).toISOString());
}
