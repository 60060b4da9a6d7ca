import {
  canChangeJobsIn,
  compareStrings,
  findProcess,
  findStartBlocker,
  isJobOpen,
  type Job,
  type Member,
  type Settings,
  type Vehicle,
} from '@prepline/domain';

export const JOB_STAGES = ['toDo', 'waiting', 'done'] as const;
export type JobStage = (typeof JOB_STAGES)[number];

export interface VehicleJob {
  vehicle: Vehicle;
  job: Job;
}

export function isAwaitingApproval(job: Job): boolean {
  return job.state === 'requested' && job.cancelledAt === null;
}

export function countRequestedJobs(vehicles: Iterable<Vehicle>): number {
  let count = 0;
  for (const vehicle of vehicles) {
    if (vehicle.status === 'in_prep') count += vehicle.jobs.filter(isAwaitingApproval).length;
  }
  return count;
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

/** The member's jobs by stage, keeping the order of `vehicles`. `done` holds jobs completed since `doneSince`. */
export function groupJobsByStage(
  vehicles: readonly Vehicle[],
  member: Member,
  settings: Settings,
  doneSince: string,
): Record<JobStage, VehicleJob[]> {
  const stages: Record<JobStage, VehicleJob[]> = { toDo: [], waiting: [], done: [] };
  const isListed = (job: Job) =>
    (isJobOpen(job) || (job.completedAt ?? '') >= doneSince) && canChangeJobsIn(member, job.processId);
  for (const vehicle of vehicles) {
    for (const job of sortVehicleJobs(vehicle.jobs.filter(isListed), settings)) {
      if (job.state === 'completed') stages.done.push({ vehicle, job });
      else stages[findStartBlocker(member, settings, vehicle, job) ? 'waiting' : 'toDo'].push({ vehicle, job });
    }
  }
  stages.done.sort((first, second) => compareStrings(second.job.completedAt ?? '', first.job.completedAt ?? ''));
  return stages;
}
