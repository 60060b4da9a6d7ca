import type { OperationDraft } from '../operations';
import { deriveId, findVehicleProcess, isJobOpen, listAvailableProcesses, type AssignMode } from '../rules';
import { combineActions, createSingleAction, type Action, type ActionContext } from './action';
import { cancelJob } from './jobActions';

function createStandardJobDrafts(
  { state, createId }: ActionContext,
  vehicleId: string,
  processId: string,
): OperationDraft[] {
  const existingJobs = state.vehicles.get(vehicleId)?.jobs ?? [];
  return state.settings.jobTemplates
    .filter((template) => template.processId === processId)
    .map(({ id: templateId, title, amountPence, labourMinutes }) => {
      // The derived id stops two phones from doubling a standard job; a repeat needs a new one.
      const derivedId = deriveId(vehicleId, templateId);
      const jobId = existingJobs.some((job) => job.id === derivedId) ? createId() : derivedId;
      return {
        op: 'set',
        path: `vehicles/${vehicleId}/jobs/${jobId}`,
        payload: { processId, templateId, title, estimatePence: amountPence, labourMinutes, state: 'requested' },
      };
    });
}

/** Assigns or repeats processes in process order, each with its standard jobs. Unfinished ones are left alone. */
export function assignProcesses(vehicleId: string, processIds: readonly string[], mode: AssignMode): Action {
  return (context) => {
    const vehicle = context.state.vehicles.get(vehicleId);
    return listAvailableProcesses(context.state.settings).flatMap(({ id }): OperationDraft[] => {
      const assignment = vehicle && findVehicleProcess(vehicle, id);
      if (!processIds.includes(id) || (assignment && assignment.state !== 'done')) return [];
      return [
        { op: assignment ? 'update' : 'set', path: `vehicles/${vehicleId}/processes/${id}`, payload: { state: mode } },
        ...createStandardJobDrafts(context, vehicleId, id),
      ];
    });
  };
}

export function startProcess(vehicleId: string, processId: string): Action {
  return createSingleAction('update', `vehicles/${vehicleId}/processes/${processId}`, { state: 'active' });
}

export function markProcessDone(vehicleId: string, processId: string): Action {
  return createSingleAction('update', `vehicles/${vehicleId}/processes/${processId}`, { state: 'done' });
}

/** Cancels the process's open jobs, then removes it from the vehicle. */
export function unassignProcess(vehicleId: string, processId: string): Action {
  return (context) => {
    const jobs = context.state.vehicles.get(vehicleId)?.jobs ?? [];
    const cancellations = jobs.filter((job) => job.processId === processId && isJobOpen(job)).map(cancelJob);
    return combineActions(
      ...cancellations,
      createSingleAction('delete', `vehicles/${vehicleId}/processes/${processId}`),
    )(context);
  };
}
