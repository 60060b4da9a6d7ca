import { actions, addMs, exceedsShiftLimit, type Action } from '@prepline/domain';
import { millisecondsInHour } from 'date-fns/constants';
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
