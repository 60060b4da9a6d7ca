import {
  addCalendarDays,
  CLOCK_HISTORY_DAYS,
  compareStrings,
  createDaysInterval,
  getWeekStartDate,
  type ClockEntry,
  type Interval,
  type Member,
} from '@prepline/domain';
import { daysInWeek } from 'date-fns/constants';
import { clockStrings } from '@/i18n/clock';
import { memoiseByIdentity, memoiseLast } from '@/lib/memoise';
import { formatTime } from '@/lib/time';
import { createRecordInterval, isRecordFlagged, sumRecordTimes, type Period, type TimeRecord } from './timeRecords';

const { compare: compareNames } = new Intl.Collator('en-GB');

export interface Day extends Interval {
  date: string;
}

export interface DaySummary extends Day {
  /** In order of start. A record that crosses midnight belongs to both days. */
  records: TimeRecord[];
  clockedMs: number;
  jobMs: number;
}

export interface MemberTimesheet {
  member: Member;
  records: TimeRecord[];
  flaggedRecords: TimeRecord[];
  /** The open shift, unless it is flagged. */
  currentShift: ClockEntry | undefined;
  runningTimer: TimeRecord | undefined;
}

export function listWeekDays(weekStartDate: string, timeZone: string): Day[] {
  return Array.from({ length: daysInWeek }, (_, index) => {
    const date = addCalendarDays(weekStartDate, index);
    return { date, ...createDaysInterval(date, 1, timeZone) };
  });
}

/** The weeks that a phone holds in full, latest first. */
export function listWeekStartDates(today: string): string[] {
  const cutoffDate = addCalendarDays(today, -CLOCK_HISTORY_DAYS);
  const dates: string[] = [];
  for (let date = getWeekStartDate(today); date > cutoffDate; date = addCalendarDays(date, -daysInWeek))
    dates.push(date);
  return dates;
}

export function summariseWeek(records: readonly TimeRecord[], days: readonly Day[], now: string) {
  // A flagged record's end is not trusted, so it is listed on its first day only.
  const spans = records.map((record) => ({
    record,
    ...createRecordInterval(
      record.kind,
      isRecordFlagged(record, now) ? { start: record.start, end: record.start } : record,
      now,
    ),
  }));
  const summaries = days.map((day): DaySummary => {
    const dayRecords = spans
      .filter(({ startMs, endMs }) => startMs < day.endMs && (startMs >= day.startMs || endMs > day.startMs))
      .map(({ record }) => record)
      .sort((first, second) => compareStrings(first.start, second.start));
    return { ...day, records: dayRecords, ...sumRecordTimes(dayRecords, day, now) };
  });
  return {
    days: summaries,
    clockedMs: summaries.reduce((total, day) => total + day.clockedMs, 0),
    jobMs: summaries.reduce((total, day) => total + day.jobMs, 0),
  };
}

/** The part of `period` within `day`: "7:58 – now", "22:00 – 24:00" or "0:00 – 2:00". */
function formatDayPeriod({ start, end }: Period, day: Interval, timeZone: string, now: string): string {
  const startText = Date.parse(start) < day.startMs ? '0:00' : formatTime(start, timeZone);
  if (Date.parse(end ?? now) >= day.endMs) return `${startText} – 24:00`;
  return `${startText} – ${end === null ? clockStrings.now : formatTime(end, timeZone)}`;
}

/** Like `formatDayPeriod`, but a flagged record keeps its own times, because it is not split across days. */
export function formatRecordTimes(record: TimeRecord, day: Interval, timeZone: string, now: string): string {
  if (!isRecordFlagged(record, now)) return formatDayPeriod(record, day, timeZone, now);
  const startText = formatTime(record.start, timeZone);
  return record.end === null
    ? clockStrings.formatOpenSince(startText)
    : `${startText} – ${formatTime(record.end, timeZone)}`;
}

const getRecordSummariser = memoiseLast((now: string) =>
  memoiseByIdentity((records: TimeRecord[]): Omit<MemberTimesheet, 'member'> => {
    const flaggedRecords = records.filter((record) => isRecordFlagged(record, now));
    const openRecords = records.filter((record) => record.end === null && !flaggedRecords.includes(record));
    return {
      records,
      flaggedRecords,
      currentShift: openRecords.find((record) => record.kind === 'clock')?.entry,
      runningTimer: openRecords.find((record) => record.kind === 'job'),
    };
  }),
);

/** People with flagged records first, then by name. Deactivated members stay while the phone holds their time. */
export function listMemberTimesheets(
  members: readonly Member[],
  recordsByUid: ReadonlyMap<string, TimeRecord[]>,
  now: string,
): MemberTimesheet[] {
  const summariseRecords = getRecordSummariser(now);
  return members
    .filter((member) => member.active || recordsByUid.has(member.uid))
    .map((member) => ({ member, ...summariseRecords(recordsByUid.get(member.uid) ?? []) }))
    .sort(
      (first, second) =>
        second.flaggedRecords.length - first.flaggedRecords.length ||
        compareNames(first.member.displayName, second.member.displayName),
    );
}
