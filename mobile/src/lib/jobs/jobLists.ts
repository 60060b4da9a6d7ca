import {
  canChangeJobsIn,
  compareStrings,
  findOpenHold,
  findOpenTimer,
  findProcess,
  findStartBlocker,
  isJobOpen,
  type Job,
  type MemberScope,
  type Settings,
  type Vehicle,
} from '@prepline/domain';
import { createChunkSplitter } from '@/lib/createChunkSplitter';
import { createScopeKey } from '@/lib/createScopeKey';
import { memoiseByIdentity, memoiseLast } from '@/lib/memoise';
import { memoiseFlatMap } from '@/lib/memoiseFlatMap';
import type { IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';
import { listWorkingUids } from './jobTimers';

export const JOB_STAGES = ['toDo', 'waiting', 'done'] as const;
export type JobStage = (typeof JOB_STAGES)[number];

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

const listRequests = memoiseFlatMap(({ vehicle }: IndexedVehicle) => {
  const jobs = vehicle.jobs.filter(isAwaitingApproval);
  return jobs.length > 0 ? { vehicle, jobs } : [];
});

/** The jobs that await approval and their vehicles, both in the order of `entries`. */
export function listApprovalQueue(entries: readonly IndexedVehicle[]): { vehicles: Vehicle[]; jobs: Job[] } {
  const requests = listRequests(entries);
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

/** A hold moves a job to Waiting without blocking its Start, because some work can go on while parts are due. */
export function getJobStage({ vehicle, job }: VehicleJob, member: MemberScope, settings: Settings): JobStage {
  if (job.state === 'completed') return 'done';
  return findOpenHold(vehicle) || findStartBlocker(member, settings, vehicle, job) ? 'waiting' : 'toDo';
}

function createEmptyStages(): Record<JobStage, VehicleJob[]> {
  return { toDo: [], waiting: [], done: [] };
}

const splitIntoChunks = createChunkSplitter<Vehicle>();

const getStageSelector = memoiseLast(
  (member: MemberScope, settings: Settings, doneSince: string) => {
    const listVehicleJobs = memoiseByIdentity((vehicle: Vehicle) => {
      const listedJobs = vehicle.jobs.filter(
        (job) =>
          (isJobOpen(job) || (job.completedAt ?? '') >= doneSince) &&
          canChangeJobsIn(member, job.processId) &&
          !listWorkingUids(vehicle, job).includes(member.uid),
      );
      return sortVehicleJobs(listedJobs, settings).map((job) => ({ vehicle, job }));
    });
    return memoiseByIdentity((chunk: readonly Vehicle[]) => {
      const stages = createEmptyStages();
      for (const vehicleJob of chunk.flatMap(listVehicleJobs))
        stages[getJobStage(vehicleJob, member, settings)].push(vehicleJob);
      return stages;
    });
  },
  // Stages and their order read no other setting.
  (member, { processes }, doneSince) => [
    createScopeKey(member),
    JSON.stringify(processes.map(({ id, order, requiresApproval }) => [id, order, requiresApproval])),
    doneSince,
  ],
);

/**
 * The member's jobs by stage, in the order of `vehicles`, without the one that they are timing. `done` holds jobs
 * completed since `doneSince`, latest first.
 */
export function groupJobsByStage(
  vehicles: readonly Vehicle[],
  member: MemberScope,
  settings: Settings,
  doneSince: string,
): Record<JobStage, VehicleJob[]> {
  const stages = createEmptyStages();
  for (const chunkStages of splitIntoChunks(vehicles).map(getStageSelector(member, settings, doneSince))) {
    for (const stage of JOB_STAGES) stages[stage].push(...chunkStages[stage]);
  }
  stages.done.sort((first, second) => compareStrings(second.job.completedAt ?? '', first.job.completedAt ?? ''));
  return stages;
}
