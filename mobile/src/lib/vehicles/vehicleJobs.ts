import { compareStrings, getJobCostPence, isJobCosted, isJobOpen, type Job, type Vehicle } from '@prepline/domain';

/** The open job that repeats a failed test. */
export function findOpenRetest({ jobs }: Vehicle): Job | undefined {
  return jobs.find(
    (job) => isJobOpen(job) && jobs.some(({ id, testResult }) => id === job.sourceJobId && testResult === 'fail'),
  );
}

/** The job with the most recent test result. */
export function findLatestTest({ jobs }: Vehicle): Job | undefined {
  return jobs
    .filter((job) => job.testResult !== null)
    .sort((first, second) => compareStrings(first.completedAt ?? '', second.completedAt ?? ''))
    .at(-1);
}

export function isJobUnpriced(job: Job): boolean {
  return job.isPriceMissing && job.actualPence === null;
}

/** Totals each job's actual cost where one is recorded, and its estimate otherwise. */
export function sumVehicleCosts(vehicle: Vehicle) {
  const jobs = vehicle.jobs.filter(isJobCosted);
  return {
    totalPence: jobs.reduce((total, job) => total + getJobCostPence(job), 0),
    unpricedCount: jobs.filter(isJobUnpriced).length,
    hasActualCost: jobs.some((job) => job.actualPence !== null),
  };
}
