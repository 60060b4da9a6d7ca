import {
  listProcessSteps,
  sumEstimates,
  type Job,
  type Settings,
  type StartBlocker,
  type TimeEntry,
  type Vehicle,
} from '@prepline/domain';
import { jobStrings } from '@/i18n/jobs';
import { formatPence } from './money';

export function listJobTimeEntries(vehicle: Vehicle, job: Job): TimeEntry[] {
  return vehicle.timeEntries.filter((entry) => entry.jobId === job.id);
}

/** The job's state as users see it, which adds Paused and Cancelled. */
export function getDisplayState(vehicle: Vehicle, job: Job): keyof typeof jobStrings.states {
  if (job.cancelledAt !== null) return 'cancelled';
  const isPaused = job.state === 'in_progress' && listJobTimeEntries(vehicle, job).every((entry) => entry.end !== null);
  return isPaused ? 'paused' : job.state;
}

export function formatJobEstimate(job: Pick<Job, 'isPriceMissing' | 'estimatePence'>): string {
  return job.isPriceMissing ? jobStrings.noPrice : formatPence(job.estimatePence);
}

/** "£245.00" or "£245.00 plus 1 unpriced" */
export function formatEstimateTotal(jobs: readonly Job[]): string {
  const { totalPence, unpricedCount } = sumEstimates(jobs);
  return unpricedCount > 0
    ? `${formatPence(totalPence)} ${jobStrings.formatUnpriced(unpricedCount)}`
    : formatPence(totalPence);
}

export function describeStartBlocker(blocker: StartBlocker, vehicle: Vehicle, job: Job, settings: Settings): string {
  if (blocker === 'approval_required' && job.state === 'planned') return jobStrings.notRequested;
  const activeNames = listProcessSteps(vehicle, settings)
    .filter(({ assignment }) => assignment.state === 'active')
    .map(({ process }) => process.name);
  return blocker === 'process_not_active' && activeNames.length > 0
    ? jobStrings.formatWaitingFor(activeNames.join(', '))
    : jobStrings.blockers[blocker];
}

export function getJobPath(job: Pick<Job, 'id' | 'vehicleId'>): string {
  return `/vehicles/${job.vehicleId}/jobs/${job.id}`;
}
