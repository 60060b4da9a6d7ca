import {
  canChangeJobsIn,
  compareStrings,
  findOpenHold,
  findProcess,
  findStartBlocker,
  isJobOpen,
  type Job,
  type Member,
  type Settings,
  type Vehicle,
} from '@prepline/domain';
import { listWorkingUids } from './jobTimers';
import { memoiseByIdentity, memoiseLast } from '@/lib/memoise';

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

/** A hold moves a job to Waiting without blocking its Start, because some work can go on while parts are due. */
export function getJobStage({ vehicle, job }: VehicleJob, member: Member, settings: Settings): JobStage {
  if (job.state === 'completed') return 'done';
  return findOpenHold(vehicle) || findStartBlocker(member, settings, vehicle, job) ? 'waiting' : 'toDo';
}

const getStagedJobSelector = memoiseLast(
  (member: Member, settings: Settings, doneSince: string) =>
    memoiseByIdentity((vehicle: Vehicle) => {
      const listedJobs = vehicle.jobs.filter(
        (job) =>
          (isJobOpen(job) || (job.completedAt ?? '') >= doneSince) &&
          canChangeJobsIn(member, job.processId) &&
          !listWorkingUids(vehicle, job).includes(member.uid),
      );
      return sortVehicleJobs(listedJobs, settings).map((job) => {
        const vehicleJob = { vehicle, job };
        return { vehicleJob, stage: getJobStage(vehicleJob, member, settings) };
      });
    }),
  (member, { processes }, doneSince) => [member, processes, doneSince],
);

/**
 * The member's jobs by stage, in the order of `vehicles`, without the one that they are timing. `done` holds jobs
 * completed since `doneSince`, latest first.
 */
export function groupJobsByStage(
  vehicles: readonly Vehicle[],
  member: Member,
  settings: Settings,
  doneSince: string,
): Record<JobStage, VehicleJob[]> {
  const stages: Record<JobStage, VehicleJob[]> = { toDo: [], waiting: [], done: [] };
  const listStagedJobs = getStagedJobSelector(member, settings, doneSince);
  for (const vehicle of vehicles) {
    for (const { stage, vehicleJob } of listStagedJobs(vehicle)) stages[stage].push(vehicleJob);
  }
  stages.done.sort((first, second) => compareStrings(second.job.completedAt ?? '', first.job.completedAt ?? ''));
  return stages;
}
