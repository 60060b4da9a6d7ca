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
import { isAwaitingApproval, type VehicleJob } from './jobLists';
import { listWorkingUids } from './jobText';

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

export function summariseProcess(process: Process, vehicles: readonly Vehicle[]): ProcessSummary {
  const summary: ProcessSummary = {
    process,
    queues: { active: [], pending: [] },
    timers: [],
    heldCount: 0,
    requestedCount: 0,
    routingReviewCount: 0,
  };
  for (const vehicle of vehicles) {
    const assignment = findVehicleProcess(vehicle, process.id);
    if (!assignment || assignment.state === 'done') continue;
    summary.queues[assignment.state].push(vehicle);
    if (assignment.state === 'active') {
      const startedAt = assignment.startedAt ?? vehicle.checkedInAt;
      if (!summary.oldest || startedAt < summary.oldest.startedAt) summary.oldest = { vehicle, startedAt };
      if (findOpenHold(vehicle)) summary.heldCount += 1;
    }
    for (const job of listOpenProcessJobs(vehicle, process.id)) {
      if (isAwaitingApproval(job)) summary.requestedCount += 1;
      if (job.needsRoutingReview) summary.routingReviewCount += 1;
      for (const uid of listWorkingUids(vehicle, job)) summary.timers.push({ vehicle, job, uid });
    }
  }
  return summary;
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
