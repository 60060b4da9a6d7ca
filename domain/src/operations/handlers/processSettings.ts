import { jobTemplateSchema, prepPlanSchema, processSchema, type Process } from '../../model';
import { findArchiveBlockers, findProcess, isSameName, listVehiclesInProcess } from '../../rules';
import { removeProcess } from '../effects/processFlow';
import { requireAvailableProcess, requireRecord } from '../guards';
import { RejectionError } from '../rejections';
import type { HandlerContext, StateChanges } from '../types';
import { createSettingHandlers } from './createSettingHandlers';

function validateArchiving({ settings, vehicles }: HandlerContext, { id, archived }: Process): void {
  const blockers = archived && findArchiveBlockers(settings, vehicles.values(), id);
  if (!blockers) return;
  throw blockers.isLastProcess
    ? new RejectionError('last_process', `processId ${id} is the only unarchived process`)
    : new RejectionError('process_in_use', `processId ${id} has open jobs or routing rules`);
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
    vehicles: listVehiclesInProcess(context.vehicles.values(), processId).map((vehicle) =>
      removeProcess(vehicle, context, processId),
    ),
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
