import { z } from 'zod';
import type { Vehicle } from '../../model';
import { findVehicleProcess, isJobOpen } from '../../rules';
import { ensureProcessUnfinished, finishProcess, removeProcess, startProcess } from '../effects/processFlow';
import { requireAvailableProcess, requireManager, requireWritableVehicle } from '../guards';
import { parseInput } from '../parseInput';
import { RejectionError } from '../rejections';
import type { HandlerContext, StateChanges } from '../types';

const assignmentSchema = z.strictObject({ state: z.enum(['active', 'pending']) });
const assignmentUpdateSchema = z.strictObject({ state: z.enum(['active', 'pending', 'done']) });

function requireNoOpenJobs(vehicle: Vehicle, processId: string): void {
  if (vehicle.jobs.some((job) => job.processId === processId && isJobOpen(job))) {
    throw new RejectionError('process_in_use', `processId ${processId} has open jobs`);
  }
}

function changeState(vehicle: Vehicle, context: HandlerContext, state: 'active' | 'pending' | 'done'): Vehicle {
  const processId = context.recordId;
  if (state === 'done') {
    requireNoOpenJobs(vehicle, processId);
    return finishProcess(vehicle, context, processId);
  }
  requireAvailableProcess(context, processId);
  return state === 'active'
    ? startProcess(vehicle, context, processId)
    : ensureProcessUnfinished(vehicle, context, processId);
}

export function assignProcess(context: HandlerContext, payload: unknown): StateChanges {
  requireManager(context);
  const vehicle = requireWritableVehicle(context);
  const { state } = parseInput(assignmentSchema, payload);
  return findVehicleProcess(vehicle, context.recordId) ? {} : { vehicles: [changeState(vehicle, context, state)] };
}

/** Starts a pending process, repeats a finished one, or marks one without open jobs as done. */
export function updateAssignment(context: HandlerContext, payload: unknown): StateChanges {
  requireManager(context);
  const vehicle = requireWritableVehicle(context);
  const { state } = parseInput(assignmentUpdateSchema, payload);
  const assignment = findVehicleProcess(vehicle, context.recordId);
  if (!assignment) throw new RejectionError('not_found', `processId ${context.recordId} is not assigned`);
  return assignment.state === state ? {} : { vehicles: [changeState(vehicle, context, state)] };
}

export function unassignProcess(context: HandlerContext): StateChanges {
  requireManager(context);
  const vehicle = requireWritableVehicle(context);
  const processId = context.recordId;
  if (!findVehicleProcess(vehicle, processId)) return {};
  requireNoOpenJobs(vehicle, processId);
  if (vehicle.jobs.some((job) => job.processId === processId && job.state === 'completed')) {
    throw new RejectionError('process_in_use', `processId ${processId} has completed jobs`);
  }
  return { vehicles: [removeProcess(vehicle, context, processId)] };
}
