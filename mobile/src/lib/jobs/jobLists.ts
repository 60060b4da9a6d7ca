import {
  compareStrings,
  findOpenTimer,
  findProcess,
  isJobOpen,
  type Job,
  type Settings,
  type Vehicle,
} from '@prepline/domain';
import { memoiseLast } from '@/lib/memoise';
import { memoiseFlatMap } from '@/lib/memoiseFlatMap';
import type { IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';

export interface VehicleJob {
  vehicle: Vehicle;
  job: Job;
}

export function isAwaitingApproval(job: Job): boolean {
  return job.state === 'requested' && job.cancelledAt === null;
}

const listRequestedJobs = memoiseFlatMap((vehicle: Vehicle) =>
  vehicle.status === 'in_prep' ? vehicle.jobs.filter(isAwaitingApproval) : [],
);

export function countRequestedJobs(vehicles: Iterable<Vehicle>): number {
  return listRequestedJobs(Array.from(vehicles)).length;
}

const listRequests = memoiseFlatMap((vehicle: Vehicle) => {
  const jobs = vehicle.jobs.filter(isAwaitingApproval);
  return jobs.length > 0 ? { vehicle, jobs } : [];
});

/** The jobs that await approval and their vehicles, both in the order of `entries`. */
export function listApprovalQueue(entries: readonly IndexedVehicle[]): { vehicles: Vehicle[]; jobs: Job[] } {
  const requests = listRequests(entries.map(({ vehicle }) => vehicle));
  return { vehicles: requests.map(({ vehicle }) => vehicle), jobs: requests.flatMap(({ jobs }) => jobs) };
}

const getTimerSelector = memoiseLast((uid: string) =>
  memoiseFlatMap((vehicle: Vehicle) => findOpenTimer([vehicle], uid) ?? []),
);

/** The job that the member is timing. */
export function findRunningJob(vehicles: Iterable<Vehicle>, uid: string): VehicleJob | undefined {
  const [timer] = getTimerSelector(uid)(Array.from(vehicles));
  const job = timer?.vehicle.jobs.find(({ id }) => id === timer.entry.jobId);
  return timer && job && { vehicle: timer.vehicle, job };
}

/** Open jobs first, then in process order and creation order. */
export function sortVehicleJobs(jobs: readonly Job[], settings: Settings): Job[] {
  const getOrder = (job: Job) => findProcess(settings, job.processId)?.order ?? 0;
  return [...jobs].sort(
    (first, second) =>
      Number(isJobOpen(second)) - Number(isJobOpen(first)) ||
      getOrder(first) - getOrder(second) ||
      compareStrings(first.createdAt + first.title + first.id, second.createdAt + second.title + second.id),
  );
}
