import {
  actions,
  addCalendarDays,
  addMs,
  exceedsShiftLimit,
  getCalendarDate,
  getZonedTimestamp,
  type Action,
  type TimeCorrection,
} from '@prepline/domain';
import { isSameMinute } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import { correctionStrings } from '@/i18n/clock';
import { isRecordFlagged, type Period, type TimeRecord } from './timeRecords';

export const DEFAULT_SHIFT_MS = 8 * millisecondsInHour;

/** The period that the correction form starts with. Only a shift in progress may stay open. */
export function suggestCorrectedPeriod(record: TimeRecord, now: string): Period {
  const { start, end } = record;
  // A finish time that the member entered is what the manager checks, however long the shift.
  if (record.kind === 'clock' && end !== null) return { start, end };
  if (isRecordFlagged(record, now) && exceedsShiftLimit(start, end ?? now))
    return { start, end: addMs(start, record.kind === 'clock' ? DEFAULT_SHIFT_MS : millisecondsInHour) };
  return { start, end: record.kind === 'job' ? (end ?? now) : end };
}

/** The first occurrence of the wall-clock `time` after `start`, so a night shift ends on the next day. */
export function getFinishTimestamp(start: string, time: string, timeZone: string): string {
  const startDate = getCalendarDate(start, timeZone);
  const sameDayEnd = getZonedTimestamp(startDate, time, timeZone);
  return sameDayEnd > start ? sameDayEnd : getZonedTimestamp(addCalendarDays(startDate, 1), time, timeZone);
}

export function findPeriodProblem(kind: TimeRecord['kind'], { start, end }: Period, now: string) {
  if (start > now || (end ?? now) > now) return 'in_future';
  if (end === null) return undefined;
  if (end < start) return 'ends_before_start';
  return kind === 'job' && exceedsShiftLimit(start, end) ? 'too_long' : undefined;
}

export function createCorrectionAction(record: TimeRecord, { start, end }: Period, reason: string): Action {
  if (record.kind === 'clock')
    return actions.correctClockEntry(record.entry.id, { inAt: start, outAt: end ?? undefined, reason });
  return (context) => actions.correctTimeEntry(record.entry, { start, end: end ?? context.now, reason })(context);
}

/** Compares to the minute, which is all that the form can set. */
export function isSamePeriod(first: Period, second: Period): boolean {
  const isSameEnd =
    first.end === null || second.end === null ? first.end === second.end : isSameMinute(first.end, second.end);
  return isSameEnd && isSameMinute(first.start, second.start);
}

export interface CorrectionOutcome extends TimeCorrection {
  /** False when the manager confirmed the times as they were. */
  hasChangedTimes: boolean;
  /** True when the manager created the shift. */
  isAddition: boolean;
}

/** A correction stores only the period before it, so its result is read from the next one, or from the record. */
export function listCorrectionOutcomes(record: TimeRecord): CorrectionOutcome[] {
  const { corrections } = record.entry;
  return corrections.map((correction, index) => {
    const { previousStart, previousEnd, correctedAt } = correction;
    const next = corrections[index + 1];
    const { start, end } = next ? { start: next.previousStart, end: next.previousEnd } : record;
    const wasLeftOpen = previousEnd === null && end !== null && end > correctedAt;
    const result = { start, end: wasLeftOpen ? null : end };
    const isAddition = record.kind === 'clock' && index === 0 && previousStart === previousEnd;
    const hasChangedTimes = !isSamePeriod({ start: previousStart, end: previousEnd }, result);
    return { ...correction, hasChangedTimes, isAddition };
  });
}

/** "Added", "Corrected", "Checked", or undefined without any correction. */
export function describeCorrections(outcomes: readonly CorrectionOutcome[]): string | undefined {
  if (outcomes.length === 0) return undefined;
  if (outcomes.every((outcome) => outcome.isAddition)) return correctionStrings.added;
  return outcomes.some((outcome) => outcome.hasChangedTimes) ? correctionStrings.corrected : correctionStrings.checked;
}
