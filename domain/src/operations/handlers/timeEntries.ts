import { z } from 'zod';
import { idSchema, noteSchema, timestampSchema, type Job, type TimeEntry, type Vehicle } from '../../model';
import {
  findClockEntryAt,
  findOpenTimer,
  findStartBlocker,
  getEarlier,
  getLater,
  isJobApproved,
  isJobOpen,
} from '../../rules';
import { appendActivity, describeJob } from '../effects/activity';
import { requestJob, saveJob } from '../effects/jobFlow';
import { closeTimers } from '../effects/timers';
import { requireProcessAccess, requireRecord, requireVehicle, requireVisibleVehicle } from '../guards';
import { parseInput } from '../parseInput';
import { hasRecord, upsertRecord } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, Operation, StateChanges } from '../types';
import { createCorrection } from './corrections';

const startSchema = z.strictObject({ jobId: idSchema, start: timestampSchema });
const pauseSchema = z.strictObject({ end: timestampSchema });
const correctionSchema = z.strictObject({ start: timestampSchema, end: timestampSchema, reason: noteSchema });

function saveEntry(vehicle: Vehicle, entry: TimeEntry): Vehicle {
  return { ...vehicle, timeEntries: upsertRecord(vehicle.timeEntries, entry) };
}

function markJobStarted(vehicle: Vehicle, context: HandlerContext, job: Job): Vehicle {
  const blocker = findStartBlocker(context.member, context.settings, vehicle, job);
  if (blocker) throw new RejectionError(blocker, `jobId ${job.id} in state ${job.state} cannot start: ${blocker}`);
  if (job.state === 'in_progress') return vehicle;

  const approvedVehicle = job.state === 'planned' ? requestJob(vehicle, context, job) : vehicle;
  const approvedJob = requireRecord(approvedVehicle.jobs, job.id, 'jobId');
  return saveJob(
    approvedVehicle,
    context,
    { ...approvedJob, state: 'in_progress', assigneeUid: context.uid },
    'job_started',
  );
}

export function startTimer(context: HandlerContext, payload: unknown): StateChanges {
  const { uid, now } = context;
  const vehicle = requireVisibleVehicle(context);
  if (hasRecord(vehicle.timeEntries, context.recordId)) return {};
  const input = parseInput(startSchema, payload);
  const start = getEarlier(input.start, now);
  const job = requireRecord(vehicle.jobs, input.jobId, 'jobId');
  requireProcessAccess(context, job.processId);

  // Time worked offline on an approved job is kept even when the job was closed meanwhile.
  const isJobClosed = !isJobOpen(job) || vehicle.status === 'archived';
  if (
    isJobClosed &&
    !isJobApproved(job) &&
    findStartBlocker(context.member, context.settings, vehicle, job) === 'approval_required'
  ) {
    throw new RejectionError('approval_required', `jobId ${job.id} was never approved`);
  }
  const startedVehicle = isJobClosed ? vehicle : markJobStarted(vehicle, context, job);
  const shift = findClockEntryAt(context.clockEntries.values(), uid, start);
  if (!shift) throw new RejectionError('not_clocked_in', `uid ${uid} has no clock entry at ${start}`);

  // A start that arrives late is bounded by what has happened since, until its own pause arrives.
  const runningTimer = findOpenTimer(context.vehicles.values(), uid);
  const laterStart = runningTimer && runningTimer.entry.start > start ? runningTimer.entry.start : null;
  const [end = null] = [shift.outAt, laterStart, isJobClosed ? now : null].filter((bound) => bound !== null).sort();
  const entry: TimeEntry = {
    id: context.recordId,
    vehicleId: vehicle.id,
    jobId: job.id,
    uid,
    start,
    end,
    isEndProvisional: end !== null,
    corrections: [],
  };
  const timedVehicle = saveEntry(startedVehicle, entry);
  if (!runningTimer || laterStart) return { vehicles: [timedVehicle] };

  const pauseRunningTimer = (target: Vehicle) =>
    closeTimers(target, { ...context, timestamp: start }, (other) => other === runningTimer.entry);
  return {
    vehicles:
      runningTimer.vehicle.id === vehicle.id
        ? [pauseRunningTimer(timedVehicle)]
        : [timedVehicle, pauseRunningTimer(runningTimer.vehicle)],
  };
}

function pauseTimer(vehicle: Vehicle, context: HandlerContext, entry: TimeEntry, payload: unknown): Vehicle {
  if (entry.uid !== context.uid) throw new RejectionError('forbidden', `entryId ${entry.id} belongs to another member`);
  const end = getLater(entry.start, getEarlier(parseInput(pauseSchema, payload).end, context.now));
  const isReplaceable =
    entry.end === null || entry.isEndProvisional || (end < entry.end && entry.corrections.length === 0);
  return isReplaceable ? saveEntry(vehicle, { ...entry, end, isEndProvisional: false }) : vehicle;
}

function correctTimeEntry(vehicle: Vehicle, context: HandlerContext, entry: TimeEntry, payload: unknown): Vehicle {
  const { reason, ...period } = parseInput(correctionSchema, payload);
  const corrections = [...entry.corrections, createCorrection(context, entry, period, reason)];
  const correctedVehicle = saveEntry(vehicle, { ...entry, ...period, isEndProvisional: false, corrections });
  const job = requireRecord(vehicle.jobs, entry.jobId, 'jobId');
  return appendActivity(correctedVehicle, context, 'time_corrected', { ...describeJob(job), text: reason });
}

/** Skips the visibility check, so that a member can close their own timer after the vehicle left their scope. */
export function updateTimeEntry(context: HandlerContext, payload: Operation['payload']): StateChanges {
  const vehicle = requireVehicle(context);
  const entry = requireRecord(vehicle.timeEntries, context.recordId, 'entryId');
  const applyChange = 'reason' in payload ? correctTimeEntry : pauseTimer;
  return { vehicles: [applyChange(vehicle, context, entry, payload)] };
}
