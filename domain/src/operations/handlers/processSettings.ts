import { jobTemplateSchema, prepPlanSchema, processSchema, type Process } from '../../model';
import { findProcess, findVehicleProcess, isJobOpen, isSameName, listAvailableProcesses } from '../../rules';
import { removeProcess } from '../effects/processFlow';
import { requireAvailableProcess, requireRecord } from '../guards';
import { RejectionError } from '../rejections';
import type { HandlerContext, StateChanges } from '../types';
import { createSettingHandlers } from './createSettingHandlers';

function listVehiclesInProcess({ vehicles }: HandlerContext, processId: string) {
  return Array.from(vehicles.values()).filter((vehicle) => {
    const state = findVehicleProcess(vehicle, processId)?.state;
    return vehicle.status !== 'archived' && (state === 'pending' || state === 'active');
  });
}

function validateArchiving(context: HandlerContext, { id, archived }: Process): void {
  if (!archived) return;
  if (listAvailableProcesses(context.settings).every((process) => process.id === id)) {
    throw new RejectionError('last_process', `processId ${id} is the only unarchived process`);
  }
  const hasRoutingRules = context.settings.routingRules.some((rule) => rule.processId === id);
  const hasOpenJobs = listVehiclesInProcess(context, id).some((vehicle) =>
    vehicle.jobs.some((job) => job.processId === id && isJobOpen(job)),
  );
  if (hasRoutingRules || hasOpenJobs)
    throw new RejectionError('process_in_use', `processId ${id} has open jobs or routing rules`);
}

const processRecordHandlers = createSettingHandlers({
  collection: 'processes',
  schema: processSchema,
  defaults: { requiresApproval: false, waitsForEarlierProcesses: false, archived: false },
  isDuplicate: (first, second) => !first.archived && !second.archived && isSameName(first.name, second.name),
  validate: validateArchiving,
});

/** Archiving also unassigns the process where it is unfinished, so that no vehicle waits for it forever. */
function updateProcess(context: HandlerContext, payload: unknown): StateChanges {
  const { settings } = processRecordHandlers.update(context, payload);
  const processId = context.recordId;
  if (!findProcess(settings, processId)?.archived) return { settings };
  return {
    settings,
    vehicles: listVehiclesInProcess(context, processId).map((vehicle) => removeProcess(vehicle, context, processId)),
  };
}

export const processHandlers = { set: processRecordHandlers.set, update: updateProcess };

export const jobTemplateHandlers = createSettingHandlers({
  collection: 'jobTemplates',
  schema: jobTemplateSchema,
  defaults: { asksTestResult: false },
  isDuplicate: (first, second) => first.processId === second.processId && isSameName(first.title, second.title),
  validate: (context, template) => requireAvailableProcess(context, template.processId),
});

const prepPlanRecordHandlers = createSettingHandlers({
  collection: 'prepPlans',
  schema: prepPlanSchema,
  isDuplicate: (first, second) => isSameName(first.name, second.name),
  validate: ({ settings }, plan) => plan.processIds.forEach((id) => requireRecord(settings.processes, id, 'processId')),
});

function deletePrepPlan(context: HandlerContext): StateChanges {
  const { workspace, recordId } = context;
  const changes = prepPlanRecordHandlers.delete(context);
  return workspace.defaultPrepPlanId === recordId
    ? { ...changes, workspace: { ...workspace, defaultPrepPlanId: null } }
    : changes;
}

export const prepPlanHandlers = { ...prepPlanRecordHandlers, delete: deletePrepPlan };
