import {
  clipIntervals,
  createInterval,
  createShiftInterval,
  isClockEntryFlagged,
  isTimeEntryFlagged,
  listClockedIntervals,
  listWorkedIntervals,
  sumIntervalsMs,
  type ClockEntry,
  type Interval,
  type Job,
  type TimeEntry,
  type Vehicle,
} from '@prepline/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { clockStrings, timesheetStrings } from '@/i18n/clock';
import { joinDetails } from '@/lib/text';
import { formatDateTime, formatTime, formatTimestampDate } from '@/lib/time';
import { formatRegistration } from '@/lib/vehicles/vehicleText';

const NO_BREAK_SPACE = '\u00a0';

export interface Period {
  start: string;
  end: string | null;
}

type ClockTimeRecord = Period & { kind: 'clock'; entry: ClockEntry };
type TimedVehicle = Pick<Vehicle, 'id' | 'registration' | 'status'> & { jobs: Pick<Job, 'id' | 'title'>[] };
type JobTimeRecord = Period & { kind: 'job'; entry: TimeEntry; vehicle: TimedVehicle };

/** A shift or a job timer, which timesheets list and correct alike. */
export type TimeRecord = ClockTimeRecord | JobTimeRecord;

export function createClockRecord(entry: ClockEntry): TimeRecord {
  return { kind: 'clock', entry, start: entry.inAt, end: entry.outAt };
}

export function createJobRecord(vehicle: TimedVehicle, entry: TimeEntry): JobTimeRecord {
  return { kind: 'job', entry, vehicle, start: entry.start, end: entry.end };
}

export function groupRecordsByUid(
  clockEntries: Iterable<ClockEntry>,
  vehicles: Iterable<TimedVehicle & Pick<Vehicle, 'timeEntries'>>,
) {
  const recordsByUid = new Map<string, TimeRecord[]>();
  function addRecord(record: TimeRecord): void {
    const records = recordsByUid.get(record.entry.uid);
    if (records) records.push(record);
    else recordsByUid.set(record.entry.uid, [record]);
  }
  for (const entry of clockEntries) addRecord(createClockRecord(entry));
  for (const vehicle of vehicles) for (const entry of vehicle.timeEntries) addRecord(createJobRecord(vehicle, entry));
  return recordsByUid;
}

export function isRecordFlagged(record: TimeRecord, now: string): boolean {
  return record.kind === 'clock' ? isClockEntryFlagged(record.entry, now) : isTimeEntryFlagged(record.entry, now);
}

/** A shift counts in whole minutes, and job time exactly. */
export function createRecordInterval(kind: TimeRecord['kind'], { start, end }: Period, now: string): Interval {
  return kind === 'clock' ? createShiftInterval({ inAt: start, outAt: end }, now) : createInterval(start, end ?? now);
}

/** A closed record of less than a minute, such as an undo leaves, with no flag or correction to show. */
export function isRecordEmpty(record: TimeRecord, now: string): boolean {
  if (record.end === null || record.entry.corrections.length > 0 || isRecordFlagged(record, now)) return false;
  const { startMs, endMs } = createRecordInterval(record.kind, record, now);
  return endMs - startMs < millisecondsInMinute;
}

/** One member's time within `period`. Flagged records add nothing, and overlaps count once. */
export function sumRecordTimes(records: readonly TimeRecord[], period: Interval, now: string) {
  const clockEntries = records.flatMap((record) => (record.kind === 'clock' ? record.entry : []));
  const timeEntries = records.flatMap((record) => (record.kind === 'job' ? record.entry : []));
  return {
    clockedMs: sumIntervalsMs(clipIntervals(listClockedIntervals(clockEntries, now), period)),
    jobMs: sumIntervalsMs(clipIntervals(listWorkedIntervals(timeEntries, now), period)),
  };
}

export function getRecordDurationMs(record: TimeRecord, period: Interval, now: string): number {
  const { clockedMs, jobMs } = sumRecordTimes([record], period, now);
  return record.kind === 'clock' ? clockedMs : jobMs;
}

export function getRecordTitle(record: TimeRecord): string {
  if (record.kind === 'clock') return timesheetStrings.shift;
  return record.vehicle.jobs.find(({ id }) => id === record.entry.jobId)?.title ?? '';
}

export function formatRecordRegistration(record: TimeRecord): string | undefined {
  return record.kind === 'job'
    ? formatRegistration(record.vehicle.registration).replace(' ', NO_BREAK_SPACE)
    : undefined;
}

/** "Shift", or "Full valet · AB12 CDE" */
export function describeRecord(record: TimeRecord): string {
  return joinDetails(getRecordTitle(record), formatRecordRegistration(record));
}

/** "14 Mar, 8:00 – 16:04". The end has its own date when that differs. */
export function formatPeriod({ start, end }: Period, timeZone: string, openLabel = clockStrings.now): string {
  if (end === null) return `${formatDateTime(start, timeZone)} – ${openLabel}`;
  const isSameDate = formatTimestampDate(start, timeZone) === formatTimestampDate(end, timeZone);
  return `${formatDateTime(start, timeZone)} – ${(isSameDate ? formatTime : formatDateTime)(end, timeZone)}`;
}
