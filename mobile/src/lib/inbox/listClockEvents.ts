import { addMs, isClockEntryFlagged, isManager, MAX_SHIFT_MS, type ClockEntry } from '@prepline/domain';
import { inboxItemStrings as strings } from '@/i18n/inbox';
import { getMemberName } from '../settingNames';
import { formatDateTime } from '../time';
import { managesSite } from './managesSite';
import type { InboxContext, InboxEvent } from './types';

export function listClockEvents(
  entries: Iterable<ClockEntry>,
  { member, timeZone }: InboxContext,
  now: string,
): InboxEvent[] {
  return Array.from(entries)
    .filter(
      (entry) => isClockEntryFlagged(entry, now) && (entry.uid === member.uid || managesSite(member, entry.siteId)),
    )
    .map((entry) => {
      const isOwnOpenShift = entry.uid === member.uid && entry.outAt === null;
      return {
        id: `clock/${entry.id}`,
        kind: 'clock_flagged',
        occurredAt: addMs(entry.inAt, MAX_SHIFT_MS),
        describe: (settings) => ({
          title: isOwnOpenShift ? strings.stillClockedIn : strings.clockFlagged,
          detail: strings.formatClockedIn(getMemberName(settings, entry.uid), formatDateTime(entry.inAt, timeZone)),
          path: isManager(member) && !isOwnOpenShift ? '/timesheets' : '/clock',
        }),
      };
    });
}
