import type { Vehicle, VehicleProcess } from '../../model';
import {
  deriveId,
  findNextProcess,
  findVehicleProcess,
  getLater,
  hasActiveProcess,
  isAwaitingRetest,
  isJobOpen,
} from '../../rules';
import { upsertRecord } from '../records';
import type { HandlerContext } from '../types';
import { appendActivity } from './activity';

function saveAssignment(vehicle: Vehicle, processId: string, fields: Partial<VehicleProcess>): Vehicle {
  const assignment: VehicleProcess = findVehicleProcess(vehicle, processId) ?? {
    id: deriveId(vehicle.id, processId),
    vehicleId: vehicle.id,
    processId,
    state: 'pending',
    startedAt: null,
    doneAt: null,
    activatedByProcessId: null,
  };
  return { ...vehicle, processes: upsertRecord(vehicle.processes, { ...assignment, ...fields }) };
}

function resetToPending(vehicle: Vehicle, processId: string): Vehicle {
  return saveAssignment(vehicle, processId, {
    state: 'pending',
    startedAt: null,
    doneAt: null,
    activatedByProcessId: null,
  });
}

export function startProcess(
  vehicle: Vehicle,
  context: HandlerContext,
  processId: string,
  activatedByProcessId: string | null = null,
): Vehicle {
  const startedVehicle = saveAssignment(vehicle, processId, {
    state: 'active',
    startedAt: context.timestamp,
    doneAt: null,
    activatedByProcessId,
  });
  return appendActivity(startedVehicle, context, 'process_started', { processId });
}

function startNextProcess(vehicle: Vehicle, context: HandlerContext, finishedProcessId: string | null): Vehicle {
  const nextProcess = findNextProcess(vehicle, context.settings);
  return nextProcess ? startProcess(vehicle, context, nextProcess.id, finishedProcessId) : vehicle;
}

function startNextProcessIfIdle(vehicle: Vehicle, context: HandlerContext): Vehicle {
  return hasActiveProcess(vehicle) ? vehicle : startNextProcess(vehicle, context, null);
}

function queueProcess(vehicle: Vehicle, context: HandlerContext, processId: string): Vehicle {
  const queuedVehicle = startNextProcessIfIdle(resetToPending(vehicle, processId), context);
  const isStillPending = findVehicleProcess(queuedVehicle, processId)?.state === 'pending';
  return isStillPending ? appendActivity(queuedVehicle, context, 'process_queued', { processId }) : queuedVehicle;
}

/** An open job needs an unfinished process: assigns or reopens it, queued. */
export function ensureProcessUnfinished(vehicle: Vehicle, context: HandlerContext, processId: string): Vehicle {
  const state = findVehicleProcess(vehicle, processId)?.state;
  return state === 'pending' || state === 'active' ? vehicle : queueProcess(vehicle, context, processId);
}

export function markProcessDone(vehicle: Vehicle, context: HandlerContext, processId: string): Vehicle {
  const startedAt = findVehicleProcess(vehicle, processId)?.startedAt ?? context.timestamp;
  return saveAssignment(vehicle, processId, { state: 'done', doneAt: getLater(startedAt, context.timestamp) });
}

export function finishProcess(vehicle: Vehicle, context: HandlerContext, processId: string): Vehicle {
  const finishedVehicle = appendActivity(markProcessDone(vehicle, context, processId), context, 'process_done', {
    processId,
  });
  // After the repairs for a failed test, the retest comes next.
  return isAwaitingRetest(finishedVehicle) ? finishedVehicle : startNextProcess(finishedVehicle, context, processId);
}

/** Auto-advance: called whenever a job of the process stops being open. */
export function finishProcessIfComplete(vehicle: Vehicle, context: HandlerContext, processId: string): Vehicle {
  const jobs = vehicle.jobs.filter((job) => job.processId === processId);
  const isComplete = jobs.some((job) => job.state === 'completed') && !jobs.some(isJobOpen);
  const isUnfinished = findVehicleProcess(vehicle, processId)?.state !== 'done';
  return isComplete && isUnfinished ? finishProcess(vehicle, context, processId) : vehicle;
}

export function removeProcess(vehicle: Vehicle, context: HandlerContext, processId: string): Vehicle {
  const processes = vehicle.processes.filter((assignment) => assignment.processId !== processId);
  return startNextProcessIfIdle(
    appendActivity({ ...vehicle, processes }, context, 'process_removed', { processId }),
    context,
  );
}

function hasWorkBegun(vehicle: Vehicle, { processId, startedAt }: VehicleProcess): boolean {
  return vehicle.jobs.some(
    (job) =>
      job.processId === processId && (job.state === 'in_progress' || (job.completedAt ?? '') >= (startedAt ?? '')),
  );
}

/** Reverses auto-advance after an undo. The process keeps its original `startedAt`. */
export function reverseProcessFinish(vehicle: Vehicle, context: HandlerContext, processId: string): Vehicle {
  const assignment = findVehicleProcess(vehicle, processId);
  if (assignment?.state !== 'done' || assignment.startedAt === null)
    return ensureProcessUnfinished(vehicle, context, processId);

  const reopenedVehicle = saveAssignment(vehicle, processId, { state: 'active', doneAt: null });
  const successor = vehicle.processes.find(
    (other) => other.state === 'active' && other.activatedByProcessId === processId,
  );
  return successor && !hasWorkBegun(vehicle, successor)
    ? resetToPending(reopenedVehicle, successor.processId)
    : reopenedVehicle;
}
