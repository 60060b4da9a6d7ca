import {
  compareStrings,
  findOpenHold,
  isJobOpen,
  type Hold,
  type Job,
  type Process,
  type Vehicle,
} from '@prepline/domain';
import { isAwaitingApproval, type VehicleJob } from './jobLists';
import { listWorkingUids } from './jobTimers';
import { memoiseByIdentity } from '@/lib/memoise';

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

/** What a vehicle adds to the summary of each of its unfinished processes. */
const listProcessWork = memoiseByIdentity((vehicle: Vehicle) =>
  vehicle.processes.flatMap(({ processId, state, startedAt }) => {
    if (state === 'done') return [];
    const jobs = listOpenProcessJobs(vehicle, processId);
    return {
      processId,
      state,
      startedAt: startedAt ?? vehicle.checkedInAt,
      isHeld: findOpenHold(vehicle) !== undefined,
      requestedCount: jobs.filter(isAwaitingApproval).length,
      routingReviewCount: jobs.filter((job) => job.needsRoutingReview).length,
      timers: jobs.flatMap((job) => listWorkingUids(vehicle, job).map((uid) => ({ vehicle, job, uid }))),
    };
  }),
);

function createEmptySummary(): Omit<ProcessSummary, 'process'> {
  return { queues: { active: [], pending: [] }, timers: [], heldCount: 0, requestedCount: 0, routingReviewCount: 0 };
}

/** One pass over the vehicles serves every process of the board. */
const getSummariesByProcessId = memoiseByIdentity((vehicles: readonly Vehicle[]) => {
  const summaries: Record<string, Omit<ProcessSummary, 'process'>> = {};
  for (const vehicle of vehicles) {
    for (const work of listProcessWork(vehicle)) {
      const summary = (summaries[work.processId] ??= createEmptySummary());
      summary.queues[work.state].push(vehicle);
      if (work.state === 'active') {
        const { startedAt } = work;
        if (!summary.oldest || startedAt < summary.oldest.startedAt) summary.oldest = { vehicle, startedAt };
        if (work.isHeld) summary.heldCount += 1;
      }
      summary.requestedCount += work.requestedCount;
      summary.routingReviewCount += work.routingReviewCount;
      summary.timers.push(...work.timers);
    }
  }
  return summaries;
});

export function summariseProcess(process: Process, vehicles: readonly Vehicle[]): ProcessSummary {
  return { process, ...(getSummariesByProcessId(vehicles)[process.id] ?? createEmptySummary()) };
}

/** The earliest chase date first; holds without one come last. */
export function listHeldVehicles(vehicles: readonly Vehicle[]): HeldVehicle[] {
  return vehicles
    .flatMap((vehicle) => {
      const hold = findOpenHold(vehicle);
      return hold ? [{ vehicle, hold }] : [];
    })
    .sort((first, second) =>
      compareStrings(first.hold.chaseDate ?? NO_CHASE_DATE, second.hold.chaseDate ?? NO_CHASE_DATE),
    );
}
