import {
  listProcessSteps,
  sumEstimates,
  sumWorkedMs,
  type EstimateTotal,
  type Job,
  type Settings,
  type StartBlocker,
  type Vehicle,
} from '@prepline/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { actualCostStrings, jobStrings, testResultStrings } from '@/i18n/jobs';
import { formatPence } from '@/lib/money';
import { formatDuration, formatMinutes } from '@/lib/time';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { listJobTimeEntries, listWorkingUids } from './jobTimers';

const MAX_TOAST_TITLE_LENGTH = 40;
const TEST_RESULT_FORMATTERS = { pass: testResultStrings.formatPassed, fail: testResultStrings.formatFailed };

/** The job's state as users see it, which adds Paused, Cancelled and a test's result. */
export function getDisplayState(vehicle: Vehicle, job: Job): keyof typeof jobStrings.states {
  if (job.cancelledAt !== null) return 'cancelled';
  if (job.testResult !== null) return job.testResult === 'pass' ? 'passed' : 'failed';
  const isPaused = job.state === 'in_progress' && listWorkingUids(vehicle, job).length === 0;
  return isPaused ? 'paused' : job.state;
}

/** "about 1h 30m", or "1h 20m of 1h 30m" while the job is paused. */
export function describeLabourTime(vehicle: Vehicle, job: Job, now: string): string | undefined {
  if (job.labourMinutes === 0) return undefined;
  const allowed = formatMinutes(job.labourMinutes);
  const workedMs = getDisplayState(vehicle, job) === 'paused' ? sumWorkedMs(listJobTimeEntries(vehicle, job), now) : 0;
  return workedMs < millisecondsInMinute
    ? jobStrings.formatAbout(allowed)
    : jobStrings.formatProgress(formatDuration(workedMs), allowed);
}

export function formatJobEstimate(job: Pick<Job, 'isPriceMissing' | 'estimatePence'>): string {
  return job.isPriceMissing ? jobStrings.noPrice : formatPence(job.estimatePence);
}

/** The actual cost once it is recorded, otherwise the estimate. */
export function formatJobCost(job: Job): string {
  return job.actualPence === null
    ? formatJobEstimate(job)
    : actualCostStrings.formatActual(formatPence(job.actualPence));
}

/** "£245.00" or "£245.00 plus 1 unpriced" */
export function formatTotal({ totalPence, unpricedCount }: EstimateTotal): string {
  return unpricedCount > 0
    ? `${formatPence(totalPence)} ${jobStrings.formatUnpriced(unpricedCount)}`
    : formatPence(totalPence);
}

export function formatEstimateTotal(jobs: readonly Job[]): string {
  return formatTotal(sumEstimates(jobs));
}

/** "£20.00 over", or undefined when there is no difference to state. */
export function describeCostVariance({ actualPence, estimatePence, isPriceMissing }: Job): string | undefined {
  if (actualPence === null || actualPence === estimatePence || isPriceMissing) return undefined;
  const difference = formatPence(Math.abs(actualPence - estimatePence));
  return actualPence > estimatePence
    ? actualCostStrings.formatOver(difference)
    : actualCostStrings.formatUnder(difference);
}

/** Keeps the outcome that follows the title within a toast's first lines. */
function shortenTitle(title: string): string {
  const characters = Array.from(title);
  return characters.length > MAX_TOAST_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TOAST_TITLE_LENGTH).join('').trimEnd()}…`
    : title;
}

/** "AB12 CDE: Full valet paused" */
export function describePausedJob({ vehicle, job }: { vehicle: Vehicle; job: Job }): string {
  return `${formatRegistration(vehicle.registration)}: ${jobStrings.formatPaused(shortenTitle(job.title))}`;
}

/** "AB12 CDE: Full valet completed", or the result of a test. */
export function describeCompletedJob(
  { vehicle, job }: { vehicle: Vehicle; job: Job },
  testResult?: 'pass' | 'fail',
): string {
  const formatOutcome = testResult ? TEST_RESULT_FORMATTERS[testResult] : jobStrings.formatCompleted;
  return `${formatRegistration(vehicle.registration)}: ${formatOutcome(shortenTitle(job.title))}`;
}

/** "Waiting for Workshop, MOT" */
export function describeProcessWait(vehicle: Vehicle, settings: Settings): string {
  const activeNames = listProcessSteps(vehicle, settings)
    .filter(({ assignment }) => assignment.state === 'active')
    .map(({ process }) => process.name);
  return activeNames.length > 0
    ? jobStrings.formatWaitingFor(activeNames.join(', '))
    : jobStrings.blockers.process_not_active;
}

export function describeStartBlocker(blocker: StartBlocker, vehicle: Vehicle, job: Job, settings: Settings): string {
  if (blocker === 'approval_required' && job.state === 'planned') return jobStrings.notRequested;
  return blocker === 'process_not_active' ? describeProcessWait(vehicle, settings) : jobStrings.blockers[blocker];
}
