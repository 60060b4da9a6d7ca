import {
  compareStrings,
  findOpenHold,
  findVehicleProcess,
  isJobOpen,
  type Hold,
  type Job,
  type Process,
  type Vehicle,
} from '@prepline/domain';
import { createChunkSplitter } from '@/lib/createChunkSplitter';
import { memoiseByIdentity, memoiseByKey } from '@/lib/memoise';
import { memoiseFlatMap } from '@/lib/memoiseFlatMap';
import { isAwaitingApproval, type VehicleJob } from './jobLists';
import { listWorkingUids } from './jobTimers';

export const QUEUE_STATES = ['active', 'pending'] as const;
export type QueueState = (typeof QUEUE_STATES)[number];

const NO_CHASE_DATE = '9999-12-31';

export interface HeldVehicle {
  vehicle: Vehicle;
  hold: Hold;
}

export interface ProcessSummary {
  process: Process;
  /** In the order of the given vehicles. */
  queues: Record<QueueState, Vehicle[]>;
  /** The vehicle on which the process has been active for longest. */
  oldest?: { vehicle: Vehicle; startedAt: string };
  timers: (VehicleJob & { uid: string })[];
  heldCount: number;
  requestedCount: number;
  routingReviewCount: number;
}

export function listOpenProcessJobs(vehicle: Vehicle, processId: string): Job[] {
  return vehicle.jobs.filter((job) => job.processId === processId && isJobOpen(job));
}

type ProcessWork = Omit<ProcessSummary, 'process'>;

/** Empty unless the process is unfinished on the vehicle. */
function listVehicleWork(vehicle: Vehicle, processId: string): ProcessWork[] {
  const assignment = findVehicleProcess(vehicle, processId);
  if (!assignment || assignment.state === 'done') return [];
  const isActive = assignment.state === 'active';
  const jobs = listOpenProcessJobs(vehicle, processId);
  return [
    {
      queues: isActive ? { active: [vehicle], pending: [] } : { active: [], pending: [vehicle] },
      oldest: isActive ? { vehicle, startedAt: assignment.startedAt ?? vehicle.checkedInAt } : undefined,
      timers: jobs.flatMap((job) => listWorkingUids(vehicle, job).map((uid) => ({ vehicle, job, uid }))),
      heldCount: isActive && findOpenHold(vehicle) ? 1 : 0,
      requestedCount: jobs.filter(isAwaitingApproval).length,
      routingReviewCount: jobs.filter((job) => job.needsRoutingReview).length,
    },
  ];
}

function sumWork(parts: readonly ProcessWork[]): ProcessWork {
  const total: ProcessWork = {
    queues: { active: [], pending: [] },
    timers: [],
    heldCount: 0,
    requestedCount: 0,
    routingReviewCount: 0,
  };
  for (const { queues, oldest, timers, heldCount, requestedCount, routingReviewCount } of parts) {
    total.queues.active.push(...queues.active);
    total.queues.pending.push(...queues.pending);
    if (oldest && (!total.oldest || oldest.startedAt < total.oldest.startedAt)) total.oldest = oldest;
    total.timers.push(...timers);
    total.heldCount += heldCount;
    total.requestedCount += requestedCount;
    total.routingReviewCount += routingReviewCount;
  }
  return total;
}

const splitIntoChunks = createChunkSplitter<Vehicle>();

const getWorkSelector = memoiseByIdentity((chunk: readonly Vehicle[]) =>
  memoiseByKey(new Map(), (processId: string) =>
    sumWork(chunk.flatMap((vehicle) => listVehicleWork(vehicle, processId))),
  ),
);

export function summariseProcess(process: Process, vehicles: readonly Vehicle[]): ProcessSummary {
  return { process, ...sumWork(splitIntoChunks(vehicles).map((chunk) => getWorkSelector(chunk)(process.id))) };
}

const listHolds = memoiseFlatMap((vehicle: Vehicle): HeldVehicle[] => {
  const hold = findOpenHold(vehicle);
  return hold ? [{ vehicle, hold }] : [];
});

/** The earliest chase date first; holds without one come last. */
export function listHeldVehicles(vehicles: readonly Vehicle[]): HeldVehicle[] {
  return listHolds(vehicles).sort((first, second) =>
    compareStrings(first.hold.chaseDate ?? NO_CHASE_DATE, second.hold.chaseDate ?? NO_CHASE_DATE),
  );
}
