import { addMs, isClockEntryFlagged, MAX_SHIFT_MS, type ClockEntry } from '@prepline/domain';
import { inboxItemStrings as strings } from '@/i18n/inbox';
import { capitaliseFirst } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { getActorName } from './getActorName';
import { managesSite } from './managesSite';
import type { InboxContext, InboxEvent } from './types';

/** A flagged shift prompts its member until they give a finish time, and its managers until one corrects it. */
export function listClockEvents(
  entries: Iterable<ClockEntry>,
  { member, timeZone }: InboxContext,
  now: string,
): InboxEvent[] {
  const isOwnOpenShift = (entry: ClockEntry) => entry.uid === member.uid && entry.outAt === null;
  return Array.from(entries)
    .filter((entry) => isClockEntryFlagged(entry, now) && (isOwnOpenShift(entry) || managesSite(member, entry.siteId)))
    .map((entry) => ({
      id: `clock/${entry.id}`,
      kind: 'clock_flagged',
      occurredAt: addMs(entry.inAt, MAX_SHIFT_MS),
      describe: (settings) => ({
        title: isOwnOpenShift(entry) ? strings.stillClockedIn : strings.clockFlagged,
        detail: strings.formatClockedIn(
          capitaliseFirst(getActorName(settings, entry.uid, member)),
          formatDateTime(entry.inAt, timeZone),
        ),
        path: isOwnOpenShift(entry) ? '/clock' : '/timesheets',
      }),
    }));
}
