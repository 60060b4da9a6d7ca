import { millisecondsInMinute } from 'date-fns/constants';
import type { ClockEntry, TimeEntry } from '../model';
import { addCalendarDays, getDayStart } from './calendar';
import { exceedsShiftLimit, isClockEntryFlagged } from './clock';
import { createInterval, sumIntervalsMs, type Interval } from './intervals';

type TimedEntry = Pick<TimeEntry, 'uid' | 'start' | 'end'>;

/** `dayCount` whole days from `date` in the workspace's time zone. */
export function createDaysInterval(date: string, dayCount: number, timeZone: string): Interval {
  return createInterval(getDayStart(date, timeZone), getDayStart(addCalendarDays(date, dayCount), timeZone));
}

function truncateToMinuteMs(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / millisecondsInMinute) * millisecondsInMinute;
}

/** A shift counts from and to the whole minutes that a timesheet shows, so that its rows add up. */
export function createShiftInterval({ inAt, outAt }: Pick<ClockEntry, 'inAt' | 'outAt'>, now: string): Interval {
  return {
    startMs: truncateToMinuteMs(inAt),
    endMs: outAt === null ? Date.parse(now) : truncateToMinuteMs(outAt),
  };
}

/** Flagged entries are excluded until a manager corrects them. */
export function listClockedIntervals(
  entries: readonly Pick<ClockEntry, 'inAt' | 'outAt' | 'needsCorrection'>[],
  now: string,
): Interval[] {
  return entries.filter((entry) => !isClockEntryFlagged(entry, now)).map((entry) => createShiftInterval(entry, now));
}

/** A timer that ran beyond the shift limit was left on, so it is excluded like the shift around it. */
export function isTimeEntryFlagged(entry: Pick<TimeEntry, 'start' | 'end'>, now: string): boolean {
  return exceedsShiftLimit(entry.start, entry.end ?? now);
}

export function listWorkedIntervals(entries: readonly Pick<TimeEntry, 'start' | 'end'>[], now: string): Interval[] {
  return entries
    .filter((entry) => !isTimeEntryFlagged(entry, now))
    .map((entry) => createInterval(entry.start, entry.end ?? now));
}

/** Labour time: several members' entries add up, and one member's overlaps count once. */
export function sumWorkedMs(entries: readonly TimedEntry[], now: string): number {
  let totalMs = 0;
  for (const uid of new Set(entries.map((entry) => entry.uid))) {
    const memberEntries = entries.filter((entry) => entry.uid === uid);
    totalMs += sumIntervalsMs(listWorkedIntervals(memberEntries, now));
  }
  return totalMs;
}
