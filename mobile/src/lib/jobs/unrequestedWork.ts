import { isApprovalRequired, isJobOpen, type Job, type Settings, type Vehicle } from '@prepline/domain';
import { isDamageDraft } from '@/lib/damage/damageItems';
import { memoiseLast } from '@/lib/memoise';
import { memoiseFlatMap } from '@/lib/memoiseFlatMap';
import type { IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';
import { isAwaitingApproval } from './jobLists';

/** The planned jobs that cannot start until someone requests approval. */
export function listUnrequestedJobs(vehicle: Vehicle, settings: Settings): Job[] {
  return vehicle.jobs.filter(
    (job) => job.state === 'planned' && isJobOpen(job) && isApprovalRequired(settings, job.processId),
  );
}

const getVehicleSelector = memoiseLast(
  (settings: Settings) =>
    memoiseFlatMap((vehicle: Vehicle) => {
      if (vehicle.jobs.some(isAwaitingApproval)) return [];
      return vehicle.damageItems.some(isDamageDraft) || listUnrequestedJobs(vehicle, settings).length > 0
        ? vehicle
        : [];
    }),
  ({ processes }) => [JSON.stringify(processes.map(({ id, requiresApproval }) => [id, requiresApproval]))],
);

/** The vehicles that have a damage draft or an unrequested job, and no job that awaits approval. */
export function listVehiclesToCheck(entries: readonly IndexedVehicle[], settings: Settings): readonly Vehicle[] {
  return getVehicleSelector(settings)(entries.map(({ vehicle }) => vehicle));
}
