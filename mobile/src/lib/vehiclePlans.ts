import { actions, listAvailableProcesses, type Action, type Process, type Settings } from '@prepline/domain';

/** The plan's unarchived processes in process order; empty when `prepPlanId` is null or the plan was deleted. */
export function listPlanProcesses(settings: Settings, prepPlanId: string | null): Process[] {
  const plan = settings.prepPlans.find(({ id }) => id === prepPlanId);
  return listAvailableProcesses(settings).filter(({ id }) => plan?.processIds.includes(id));
}

/** Queues the plan's processes, each with its standard jobs. */
export function applyPrepPlan(vehicleId: string, prepPlanId: string | null): Action {
  return (context) => {
    const processIds = listPlanProcesses(context.state.settings, prepPlanId).map(({ id }) => id);
    return actions.assignProcesses(vehicleId, processIds, 'pending')(context);
  };
}
