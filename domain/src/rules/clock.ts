import { millisecondsInHour } from 'date-fns/constants';
import type { ClockEntry } from '../model';
import { getElapsedMs } from './timestamps';

export const MAX_SHIFT_MS = 14 * millisecondsInHour;

export function exceedsShiftLimit(start: string, end: string): boolean {
  return getElapsedMs(start, end) > MAX_SHIFT_MS;
}

/** A flagged entry is excluded from totals until a manager corrects it. */
export function isClockEntryFlagged(
  entry: Pick<ClockEntry, 'inAt' | 'outAt' | 'needsCorrection'>,
  now: string,
): boolean {
  return entry.outAt === null ? exceedsShiftLimit(entry.inAt, now) : entry.needsCorrection;
}

function listMemberClockEntries(entries: Iterable<ClockEntry>, uid: string): ClockEntry[] {
  return Array.from(entries).filter((entry) => entry.uid === uid);
}

export function findOpenClockEntry(entries: Iterable<ClockEntry>, uid: string): ClockEntry | undefined {
  for (const entry of entries) {
    if (entry.outAt === null && entry.uid === uid) return entry;
  }
  return undefined;
}

/**
 * Finds the shift that `timestamp` belongs to. An open entry also covers earlier timestamps: the member may have
 * started on an offline phone whose own clock-in was later rejected as a duplicate.
 */
export function findClockEntryAt(
  entries: Iterable<ClockEntry>,
  uid: string,
  timestamp: string,
): ClockEntry | undefined {
  const memberEntries = listMemberClockEntries(entries, uid);
  return (
    memberEntries.find((entry) => entry.outAt !== null && entry.inAt <= timestamp && timestamp < entry.outAt) ??
    memberEntries.find(
      (entry) =>
        entry.outAt === null && !exceedsShiftLimit(entry.inAt, timestamp) && !exceedsShiftLimit(timestamp, entry.inAt),
    )
  );
}
