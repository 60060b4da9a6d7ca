import { z } from 'zod';
import { JOB_STATES, jobSchema, type Job, type Vehicle } from '../../model';
import { canCompleteJob, canUndoCompletion, isJobApproved } from '../../rules';
import { cancelJob, completeJob, decideJob, reopenJob, requestJob, undoCompletion } from '../effects/jobFlow';
import { finishProcessIfComplete } from '../effects/processFlow';
import { requireManager } from '../guards';
import { parseInput } from '../parseInput';
import { RejectionError } from '../rejections';
import type { HandlerContext } from '../types';

const { shape } = jobSchema;

const stateChangeSchema = z.strictObject({
  state: shape.state,
  revision: shape.revision.default(0),
  rejectReason: shape.rejectReason.default(null),
  testResult: shape.testResult.default(null),
});

// Undo is explicit, because a stale `in_progress` from an offline phone must lose to `completed`.
const undoSchema = z.strictObject({ isUndo: z.literal(true), revision: shape.revision });
const cancellationSchema = z.strictObject({ isCancelled: z.literal(true) });

function requireCurrentRevision(job: Job, revision: number): void {
  if (revision < job.revision) {
    throw new RejectionError('superseded', `revision must be ${job.revision}, received ${revision}`);
  }
}

export function changeJobState(vehicle: Vehicle, context: HandlerContext, job: Job, payload: unknown): Vehicle {
  const { state, revision, rejectReason, testResult } = parseInput(stateChangeSchema, payload);
  if (state === 'approved' || state === 'rejected') requireManager(context);
  requireCurrentRevision(job, revision);
  if (state === job.state) return vehicle;
  if (job.cancelledAt !== null) throw new RejectionError('job_cancelled', `jobId ${job.id} is cancelled`);
  if (state === 'planned' && job.state === 'rejected') return reopenJob(vehicle, context, job);
  if (JOB_STATES.indexOf(state) < JOB_STATES.indexOf(job.state)) {
    throw new RejectionError('superseded', `state ${state} ranks below the current state ${job.state}`);
  }

  if (state === 'requested') return requestJob(vehicle, context, job);
  if (state === 'approved' && job.state !== 'planned') return decideJob(vehicle, context, job, null);
  if (state === 'rejected' && job.state === 'requested') {
    if (rejectReason === null) throw new RejectionError('reason_required', 'rejectReason is required to reject a job');
    return decideJob(vehicle, context, job, rejectReason);
  }
  if (state === 'completed' && canCompleteJob(context.member, job)) {
    if (job.asksTestResult && testResult === null)
      throw new RejectionError('invalid_operation', `testResult must be pass or fail to complete jobId ${job.id}`);
    return completeJob(vehicle, context, job, job.asksTestResult ? testResult : null);
  }
  const skipsApproval = !isJobApproved(job) && (state === 'in_progress' || state === 'completed');
  throw new RejectionError(
    skipsApproval ? 'approval_required' : 'invalid_transition',
    `state cannot change from ${job.state} to ${state}`,
  );
}

export function undoJobCompletion(vehicle: Vehicle, context: HandlerContext, job: Job, payload: unknown): Vehicle {
  requireCurrentRevision(job, parseInput(undoSchema, payload).revision);
  if (job.state !== 'completed') {
    throw new RejectionError('invalid_transition', `state must be completed to undo, received ${job.state}`);
  }
  if (!canUndoCompletion(context.member, job, context.timestamp)) {
    throw new RejectionError('forbidden', 'only a manager, or its author within 10 minutes, may undo a completion');
  }
  return undoCompletion(vehicle, context, job);
}

export function cancelUnfinishedJob(vehicle: Vehicle, context: HandlerContext, job: Job, payload: unknown): Vehicle {
  requireManager(context);
  parseInput(cancellationSchema, payload);
  if (job.cancelledAt !== null) return vehicle;
  if (job.state === 'completed') throw new RejectionError('superseded', `jobId ${job.id} is already completed`);
  return finishProcessIfComplete(cancelJob(vehicle, context, job), context, job.processId);
}
