import {
  actions,
  findVehicleProcess,
  listAvailableProcesses,
  type Action,
  type PrepPlan,
  type Process,
  type Settings,
  type Vehicle,
} from '@prepline/domain';
import { sortByName } from '@/lib/settingNames';

/** The plan's unarchived processes in process order; empty when `prepPlanId` is null or the plan was deleted. */
export function listPlanProcesses(settings: Settings, prepPlanId: string | null): Process[] {
  const plan = settings.prepPlans.find(({ id }) => id === prepPlanId);
  return listAvailableProcesses(settings).filter(({ id }) => plan?.processIds.includes(id));
}

/** The plans that would add something to `vehicle`, each reduced to its unassigned processes. */
export function listRemainingPlans(settings: Settings, vehicle: Vehicle): PrepPlan[] {
  return sortByName(settings.prepPlans).flatMap((plan) => {
    const processes = listPlanProcesses(settings, plan.id).filter(({ id }) => !findVehicleProcess(vehicle, id));
    return processes.length > 0 ? [{ ...plan, processIds: processes.map(({ id }) => id) }] : [];
  });
}

/** Queues the plan's processes, each with its standard jobs. */
export function applyPrepPlan(vehicleId: string, prepPlanId: string | null): Action {
  return (context) => {
    const processIds = listPlanProcesses(context.state.settings, prepPlanId).map(({ id }) => id);
    return actions.assignProcesses(vehicleId, processIds, 'pending')(context);
  };
}
