import type { Job, TimeEntry } from '../model';
import type { AddedShiftInput } from '../operations';
import { findOpenTimer } from '../rules';
import { combineActions, createSingleAction, type Action } from './action';

/** Pauses the member's running timer, if any. With `jobId`, only a timer on that job. `end` defaults to now. */
export function pauseTimer(jobId?: string, end?: string): Action {
  return ({ state, uid, now }) => {
    const entry = findOpenTimer(state.vehicles.values(), uid)?.entry;
    if (!entry || (jobId !== undefined && entry.jobId !== jobId)) return [];
    return [
      { op: 'update', path: `vehicles/${entry.vehicleId}/time-entries/${entry.id}`, payload: { end: end ?? now } },
    ];
  };
}

/** The explicit pause records the real end of a timer that someone else closed while this phone was offline. */
export function startJob(job: Pick<Job, 'id' | 'vehicleId'>): Action {
  return combineActions(pauseTimer(), ({ createId, now }) => [
    { op: 'set', path: `vehicles/${job.vehicleId}/time-entries/${createId()}`, payload: { jobId: job.id, start: now } },
  ]);
}

export function correctTimeEntry(
  entry: Pick<TimeEntry, 'id' | 'vehicleId'>,
  correction: { start: string; end: string; reason: string },
): Action {
  return createSingleAction('update', `vehicles/${entry.vehicleId}/time-entries/${entry.id}`, correction);
}

export function clockIn(siteId: string): Action {
  return ({ createId, now }) => [{ op: 'set', path: `clock-entries/${createId()}`, payload: { siteId, inAt: now } }];
}

/** `outAt` defaults to now; the owner of a forgotten entry supplies the time that they finished. */
export function clockOut(entryId: string, outAt?: string): Action {
  return combineActions(pauseTimer(undefined, outAt), ({ now }) => [
    { op: 'update', path: `clock-entries/${entryId}`, payload: { outAt: outAt ?? now } },
  ]);
}

/** A manager's entry of a shift for which the member never clocked in. */
export function addShift(shift: AddedShiftInput): Action {
  return ({ createId }) => [{ op: 'set', path: `clock-entries/${createId()}`, payload: shift }];
}

export function correctClockEntry(
  entryId: string,
  correction: { inAt: string; outAt?: string; reason: string },
): Action {
  return createSingleAction('update', `clock-entries/${entryId}`, correction);
}
