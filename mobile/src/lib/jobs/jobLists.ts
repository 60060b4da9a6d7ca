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
import { concatLists } from '@/lib/concatLists';
import { createChunkSplitter } from '@/lib/createChunkSplitter';
import { createScopeKey } from '@/lib/createScopeKey';
import { memoiseByIdentity, memoiseLast } from '@/lib/memoise';
import { memoiseFlatMap } from '@/lib/memoiseFlatMap';
import type { IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';
import { listWorkingUids } from './jobTimers';

export const JOB_STAGES = ['toDo', 'waiting', 'done'] as const;
export type JobStage = (typeof JOB_STAGES)[number];
type JobGroup = JobStage | 'paused';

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

const getVehicleJobSelector = memoiseLast(
  (member: MemberScope, settings: Settings, doneSince: string) =>
    memoiseByIdentity((vehicle: Vehicle): VehicleJob[] => {
      const listedJobs = vehicle.jobs.filter(
        (job) =>
          (isJobOpen(job) || (job.completedAt ?? '') >= doneSince) &&
          canChangeJobsIn(member, job.processId) &&
          !listWorkingUids(vehicle, job).includes(member.uid),
      );
      return sortVehicleJobs(listedJobs, settings).map((job) => ({ vehicle, job }));
    }),
  (member, { processes }, doneSince) => [
    createScopeKey(member),
    JSON.stringify(processes.map(({ id, order }) => [id, order])),
    doneSince,
  ],
);

const getChunkGrouper = memoiseLast(
  (member: MemberScope, settings: Settings, listVehicleJobs: (vehicle: Vehicle) => VehicleJob[]) =>
    memoiseByIdentity((chunk: readonly Vehicle[]) => {
      const groups: Record<JobGroup, VehicleJob[]> = { paused: [], toDo: [], waiting: [], done: [] };
      for (const vehicleJob of chunk.flatMap(listVehicleJobs)) {
        const { state, assigneeUid } = vehicleJob.job;
        const stage = getJobStage(vehicleJob, member, settings);
        const isPaused = stage === 'toDo' && state === 'in_progress' && assigneeUid === member.uid;
        groups[isPaused ? 'paused' : stage].push(vehicleJob);
      }
      return groups;
    }),
  (_member, { processes }, listVehicleJobs) => [
    listVehicleJobs,
    JSON.stringify(processes.map(({ requiresApproval }) => requiresApproval)),
  ],
);

const splitIntoChunks = createChunkSplitter<Vehicle>();

/**
 * The member's jobs by stage, in the order of `vehicles`, without the one that they are timing. `toDo` starts with the
 * jobs that they paused. `done` holds jobs completed since `doneSince`, latest first.
 */
export function groupJobsByStage(
  vehicles: readonly Vehicle[],
  member: MemberScope,
  settings: Settings,
  doneSince: string,
): Record<JobStage, VehicleJob[]> {
  const groupChunk = getChunkGrouper(member, settings, getVehicleJobSelector(member, settings, doneSince));
  const chunkGroups = splitIntoChunks(vehicles).map(groupChunk);
  const listGroup = (group: JobGroup) => concatLists(chunkGroups.map((groups) => groups[group]));
  return {
    toDo: listGroup('paused').concat(listGroup('toDo')),
    waiting: listGroup('waiting'),
    done: listGroup('done').sort((first, second) =>
      compareStrings(second.job.completedAt ?? '', first.job.completedAt ?? ''),
    ),
  };
}
