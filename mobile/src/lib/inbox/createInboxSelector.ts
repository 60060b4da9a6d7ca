import {
  addCalendarDays,
  compareStrings,
  getDayStart,
  type MemberScope,
  type Vehicle,
  type WorkspaceState,
} from '@prepline/domain';
import { startOfMinute } from 'date-fns';
import { concatLists } from '@/lib/concatLists';
import { createSortedIndex } from '@/lib/createSortedIndex';
import { memoiseByKey, memoiseLast } from '@/lib/memoise';
import { formatDate } from '@/lib/time';
import type { IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';
import { createOverdueSelector } from './createOverdueSelector';
import { listClockEvents } from './listClockEvents';
import { listProcessEvents } from './listProcessEvents';
import { listVehicleEvents } from './listVehicleEvents';
import type { InboxContext, InboxEvent, InboxReader } from './types';

export const MAX_INBOX_ITEM_COUNT = 500;
const RETENTION_DAYS = 14;

interface InboxSource extends Pick<WorkspaceState, 'settings' | 'vehicles' | 'clockEntries'> {
  /** The index of `vehicles`. */
  entries: readonly IndexedVehicle[];
  timeZone: string;
  today: string;
  now: string;
}

function compareNewestFirst(first: InboxEvent, second: InboxEvent): number {
  return compareStrings(second.occurredAt, first.occurredAt);
}

function createEventIndex(listEvents: (vehicle: Vehicle) => InboxEvent[]) {
  return createSortedIndex(
    listEvents,
    (first, second) => compareNewestFirst(first, second) || compareStrings(first.id, second.id),
  );
}

function createEventSelector(member: InboxReader, timeZone: string, today: string) {
  const context: InboxContext = {
    member,
    timeZone,
    today,
    recentSince: getDayStart(addCalendarDays(today, -RETENTION_DAYS), timeZone),
    getDayStart: memoiseByKey(new Map(), (date: string) => getDayStart(date, timeZone)),
    getDayEnd: memoiseByKey(new Map(), (date: string) => getDayStart(addCalendarDays(date, 1), timeZone)),
    formatDueDate: memoiseByKey(new Map(), (date: string) => formatDate(date, 'd MMM')),
  };
  const selectVehicleEvents = createEventIndex((vehicle) => listVehicleEvents(vehicle, context));
  const selectOverdueEvents = memoiseLast(createOverdueSelector(context));
  const selectClockEvents = memoiseLast((clockEntries: InboxSource['clockEntries'], minute: string) =>
    listClockEvents(clockEntries.values(), context, minute),
  );
  const mergeEvents = memoiseLast((...lists: (readonly InboxEvent[])[]) =>
    concatLists(lists).sort(compareNewestFirst).slice(0, MAX_INBOX_ITEM_COUNT),
  );

  return ({ vehicles, entries, clockEntries, now }: InboxSource, processEvents: readonly InboxEvent[]) =>
    mergeEvents(
      processEvents,
      selectVehicleEvents(vehicles),
      selectOverdueEvents(entries),
      selectClockEvents(clockEntries, startOfMinute(now).toISOString()),
    );
}

/**
 * Returns a function that lists a member's inbox events, newest first. Callers share one result, and a change to one
 * vehicle derives only that vehicle's events again.
 */
export function createInboxSelector(uid: string): (source: InboxSource) => readonly InboxEvent[] {
  const getEventSelector = memoiseLast(createEventSelector, ({ role, siteIds }, timeZone, today) => [
    role,
    siteIds.join(),
    timeZone,
    today,
  ]);
  const getProcessEventIndex = memoiseLast(
    (member: MemberScope) => createEventIndex((vehicle) => listProcessEvents(vehicle, member)),
    ({ processIds }) => [processIds.join()],
  );

  return (source) => {
    const member = source.settings.members.find((candidate) => candidate.uid === uid);
    if (!member) throw new Error(`settings.members does not contain uid ${uid}`);
    const processEvents = getProcessEventIndex(member)(source.vehicles);
    return getEventSelector(member, source.timeZone, source.today)(source, processEvents);
  };
}
