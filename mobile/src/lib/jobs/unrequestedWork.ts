import { findOpenHold, isApprovalRequired, isJobOpen, type Job, type Settings, type Vehicle } from '@prepline/domain';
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

/**
 * The active processes that cannot finish by themselves: all of their jobs were rejected or cancelled, or they never had
 * one and no active process has work while another is queued. A hold already explains the wait.
 */
export function listStalledProcessIds(vehicle: Vehicle): string[] {
  if (vehicle.status !== 'in_prep' || findOpenHold(vehicle)) return [];
  const activeIds = vehicle.processes.filter(({ state }) => state === 'active').map(({ processId }) => processId);
  const idleIds = activeIds.filter((id) => !vehicle.jobs.some((job) => job.processId === id && isJobOpen(job)));
  const isQueueBlocked =
    idleIds.length === activeIds.length && vehicle.processes.some(({ state }) => state === 'pending');
  return idleIds.filter((id) => isQueueBlocked || vehicle.jobs.some((job) => job.processId === id));
}

const getVehicleSelector = memoiseLast(
  (settings: Settings) =>
    memoiseFlatMap((vehicle: Vehicle) => {
      if (vehicle.jobs.some(isAwaitingApproval)) return [];
      const needsCheck =
        vehicle.damageItems.some(isDamageDraft) ||
        listUnrequestedJobs(vehicle, settings).length > 0 ||
        listStalledProcessIds(vehicle).length > 0;
      return needsCheck ? vehicle : [];
    }),
  ({ processes }) => [JSON.stringify(processes.map(({ id, requiresApproval }) => [id, requiresApproval]))],
);

/** The vehicles that have a damage draft, an unrequested job or a stalled process, and no job that awaits approval. */
export function listVehiclesToCheck(entries: readonly IndexedVehicle[], settings: Settings): readonly Vehicle[] {
  return getVehicleSelector(settings)(entries.map(({ vehicle }) => vehicle));
}
