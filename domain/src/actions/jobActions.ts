import type { Job } from '../model';
import type { JobEdit, NewJobInput } from '../operations';
import { combineActions, createSingleAction, type Action } from './action';
import { pauseTimer } from './timeActions';

type JobReference = Pick<Job, 'id' | 'vehicleId' | 'revision'>;

function createJobUpdate(job: JobReference, payload: Record<string, unknown>): Action {
  return createSingleAction('update', `vehicles/${job.vehicleId}/jobs/${job.id}`, payload);
}

export function addJob(vehicleId: string, jobId: string, input: NewJobInput): Action {
  return createSingleAction('set', `vehicles/${vehicleId}/jobs/${jobId}`, input);
}

export function editJob(job: JobReference, fields: JobEdit): Action {
  return createJobUpdate(job, fields);
}

export function requestJob(job: JobReference): Action {
  return createJobUpdate(job, { state: 'requested', revision: job.revision });
}

export function approveJob(job: JobReference): Action {
  return createJobUpdate(job, { state: 'approved', revision: job.revision });
}

export function rejectJob(job: JobReference, rejectReason: string): Action {
  return createJobUpdate(job, { state: 'rejected', revision: job.revision, rejectReason });
}

export function reopenJob(job: JobReference): Action {
  return createJobUpdate(job, { state: 'planned', revision: job.revision });
}

/** Pauses first, so that the worked time is kept even when the completion is rejected. */
export function completeJob(job: JobReference, testResult?: 'pass' | 'fail'): Action {
  return combineActions(
    pauseTimer(job.id),
    createJobUpdate(job, { state: 'completed', revision: job.revision, testResult }),
  );
}

export function undoCompletion(job: JobReference): Action {
  return createJobUpdate(job, { isUndo: true, revision: job.revision });
}

export function cancelJob(job: JobReference): Action {
  return createJobUpdate(job, { isCancelled: true });
}

export function sendJobBack(job: JobReference, reason: string): Action {
  return ({ createId }) => [
    { op: 'set', path: `vehicles/${job.vehicleId}/jobs/${createId()}`, payload: { sourceJobId: job.id, note: reason } },
  ];
}
