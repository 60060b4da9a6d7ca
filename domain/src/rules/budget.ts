import type { Job, Vehicle } from '../model';
import { isJobApproved } from './jobs';

export interface BudgetForecast {
  committedPence: number;
  /** The committed total once the selected jobs are approved. */
  projectedPence: number;
  /** Zero when the projected total is within the budget, or the vehicle has none. */
  overBudgetPence: number;
}

export function getJobCostPence(job: Pick<Job, 'actualPence' | 'estimatePence'>): number {
  return job.actualPence ?? job.estimatePence;
}

function sumJobCostsPence(jobs: readonly Job[]): number {
  return jobs.reduce((total, job) => total + getJobCostPence(job), 0);
}

export function isJobCommitted(job: Job): boolean {
  return isJobApproved(job) && job.cancelledAt === null;
}

/** Approved, uncancelled jobs at their actual cost, or at their estimate until one is recorded. */
export function sumCommittedPence(vehicle: Pick<Vehicle, 'jobs'>): number {
  return sumJobCostsPence(vehicle.jobs.filter(isJobCommitted));
}

export function forecastBudget(
  vehicle: Pick<Vehicle, 'jobs' | 'budgetPence'>,
  selectedJobs: readonly Job[],
): BudgetForecast {
  const committedPence = sumCommittedPence(vehicle);
  const projectedPence = committedPence + sumJobCostsPence(selectedJobs);
  const overBudgetPence = Math.max(0, projectedPence - (vehicle.budgetPence ?? projectedPence));
  return { committedPence, projectedPence, overBudgetPence };
}
