import {
  canChangeJobsIn,
  compareStrings,
  findOpenHold,
  findStartBlocker,
  isJobOpen,
  type MemberScope,
  type Settings,
  type Vehicle,
} from '@prepline/domain';
import { concatLists } from '@/lib/concatLists';
import { createChunkSplitter } from '@/lib/createChunkSplitter';
import { memoiseByIdentity, memoiseLast } from '@/lib/memoise';
import { sortVehicleJobs, type VehicleJob } from './jobLists';
import { listWorkingUids } from './jobTimers';

export const JOB_STAGES = ['toDo', 'waiting', 'done'] as const;
export type JobStage = (typeof JOB_STAGES)[number];
type JobGroup = JobStage | 'paused';

/** A hold moves a job to Waiting without blocking its Start, because some work can go on while parts are due. */
export function getJobStage({ vehicle, job }: VehicleJob, member: MemberScope, settings: Settings): JobStage {
  if (job.state === 'completed') return 'done';
  return findOpenHold(vehicle) || findStartBlocker(member, settings, vehicle, job) ? 'waiting' : 'toDo';
}

// Each of the next two selectors depends on the values that its rules read, so that a rename invalidates neither.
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
    member.uid,
    JSON.stringify(processes.map(({ id, order }) => [id, order, canChangeJobsIn(member, id)])),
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
