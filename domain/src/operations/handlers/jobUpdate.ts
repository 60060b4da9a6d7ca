import { z } from 'zod';
import { jobSchema, type Job, type Vehicle } from '../../model';
import { isApprovalRequired, isJobOpen } from '../../rules';
import { requestJob, saveJob } from '../effects/jobFlow';
import { ensureProcessUnfinished, finishProcessIfComplete, removeProcess } from '../effects/processFlow';
import { closeTimers } from '../effects/timers';
import { requireAvailableProcess, requireManager, requireMember, requireWritableJob } from '../guards';
import { parseInput } from '../parseInput';
import { mergeFields } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, Operation, StateChanges } from '../types';
import { cancelUnfinishedJob, changeJobState, undoJobCompletion } from './jobState';

const jobEditSchema = jobSchema
  .pick({
    title: true,
    note: true,
    processId: true,
    estimatePence: true,
    actualPence: true,
    labourMinutes: true,
    assigneeUid: true,
  })
  .extend({ needsRoutingReview: z.literal(false) })
  .partial()
  .strict();

export type JobEdit = z.input<typeof jobEditSchema>;

function moveJob(vehicle: Vehicle, context: HandlerContext, job: Job, previousProcessId: string): Vehicle {
  if (!isJobOpen(job)) throw new RejectionError('invalid_transition', `jobId ${job.id} must be open to change process`);
  requireAvailableProcess(context, job.processId);
  const movedJob = { ...job, needsRoutingReview: false };
  let movedVehicle = saveJob(
    closeTimers(vehicle, context, (entry) => entry.jobId === job.id),
    context,
    movedJob,
    'job_moved',
  );

  // An undecided or automatically approved job follows the approval setting of its new process.
  const wasAutoApproved = job.state === 'approved' && job.decidedBy === null;
  const needsApproval = isApprovalRequired(context.settings, job.processId);
  if (needsApproval ? wasAutoApproved : job.state === 'requested')
    movedVehicle = requestJob(movedVehicle, context, movedJob);

  movedVehicle = ensureProcessUnfinished(movedVehicle, context, job.processId);
  const hasRemainingJobs = movedVehicle.jobs.some((other) => other.processId === previousProcessId);
  return hasRemainingJobs
    ? finishProcessIfComplete(movedVehicle, context, previousProcessId)
    : removeProcess(movedVehicle, context, previousProcessId);
}

function editJob(vehicle: Vehicle, context: HandlerContext, job: Job, payload: unknown): Vehicle {
  const fields = parseInput(jobEditSchema, payload);
  if (Object.keys(fields).some((field) => field !== 'title' && field !== 'note')) requireManager(context);
  if (fields.assigneeUid) requireMember(context, fields.assigneeUid);

  const isPriceMissing = job.isPriceMissing && fields.estimatePence === undefined;
  const editedJob = { ...mergeFields(job, fields, context.timestamp), isPriceMissing };
  let editedVehicle = saveJob(vehicle, context, editedJob);
  if (editedJob.estimatePence !== job.estimatePence)
    editedVehicle = saveJob(editedVehicle, context, editedJob, 'estimate_changed');
  if (editedJob.actualPence !== job.actualPence) {
    editedVehicle = saveJob(editedVehicle, context, editedJob, 'actual_cost_changed', {
      amountPence: editedJob.actualPence,
    });
  }
  return editedJob.processId === job.processId
    ? editedVehicle
    : moveJob(editedVehicle, context, editedJob, job.processId);
}

function selectJobChange(payload: Operation['payload']) {
  if ('state' in payload) return changeJobState;
  if ('isUndo' in payload) return undoJobCompletion;
  if ('isCancelled' in payload) return cancelUnfinishedJob;
  return editJob;
}

export function updateJob(context: HandlerContext, payload: Operation['payload']): StateChanges {
  const { vehicle, job } = requireWritableJob(context);
  const applyChange = selectJobChange(payload);
  return { vehicles: [applyChange(vehicle, context, job, payload)] };
}
