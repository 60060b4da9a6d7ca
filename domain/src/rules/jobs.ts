import { millisecondsInMinute } from 'date-fns/constants';
import type { Job, Settings, TimeEntry, Vehicle } from '../model';
import { canChangeJobsIn, isManager, type MemberScope } from './access';
import { findVehicleProcess, findProcess } from './processes';
import { getElapsedMs } from './timestamps';

const UNDO_WINDOW_MS = 10 * millisecondsInMinute;

export type StartBlocker = 'forbidden' | 'approval_required' | 'process_not_active';

export interface OpenTimer {
  vehicle: Vehicle;
  entry: TimeEntry;
}

export function isJobOpen(job: Job): boolean {
  return job.cancelledAt === null && job.state !== 'completed' && job.state !== 'rejected';
}

export function isJobApproved(job: Job): boolean {
  return job.state === 'approved' || job.state === 'in_progress' || job.state === 'completed';
}

export function isApprovalRequired(settings: Settings, processId: string): boolean {
  return findProcess(settings, processId)?.requiresApproval ?? true;
}

/** Why `member` cannot start an open job, apart from not being clocked in. */
export function findStartBlocker(
  member: MemberScope,
  settings: Settings,
  vehicle: Vehicle,
  job: Job,
): StartBlocker | null {
  if (!canChangeJobsIn(member, job.processId)) return 'forbidden';
  const isApprovedOnStart = job.state === 'planned' && !isApprovalRequired(settings, job.processId);
  if (!isJobApproved(job) && !isApprovedOnStart) return 'approval_required';
  if (findVehicleProcess(vehicle, job.processId)?.state !== 'active') return 'process_not_active';
  return null;
}

/** Only a manager completes an unstarted job, for work done by an outside supplier. */
export function canCompleteJob(member: MemberScope, job: Job): boolean {
  if (job.cancelledAt !== null || !canChangeJobsIn(member, job.processId)) return false;
  return job.state === 'in_progress' || (job.state === 'approved' && isManager(member));
}

export function canUndoCompletion(member: MemberScope, job: Job, now: string): boolean {
  if (job.completedAt === null) return false;
  return isManager(member) || (job.completedBy === member.uid && getElapsedMs(job.completedAt, now) <= UNDO_WINDOW_MS);
}

export function isOpenRetest(vehicle: Vehicle, job: Job): boolean {
  return (
    job.sourceJobId !== null &&
    isJobOpen(job) &&
    vehicle.jobs.some((source) => source.id === job.sourceJobId && source.testResult === 'fail')
  );
}

/** True while an active process has the open retest of a failed test. */
export function isAwaitingRetest(vehicle: Vehicle): boolean {
  return vehicle.jobs.some(
    (job) => isOpenRetest(vehicle, job) && findVehicleProcess(vehicle, job.processId)?.state === 'active',
  );
}

export function findOpenTimer(vehicles: Iterable<Vehicle>, uid: string): OpenTimer | undefined {
  for (const vehicle of vehicles) {
    const entry = vehicle.timeEntries.find((candidate) => candidate.end === null && candidate.uid === uid);
    if (entry) return { vehicle, entry };
  }
  return undefined;
}
