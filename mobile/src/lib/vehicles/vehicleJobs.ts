import { compareStrings, getJobCostPence, isJobCosted, isOpenRetest, type Job, type Vehicle } from '@prepline/domain';

/** The open job that repeats a failed test. */
export function findOpenRetest(vehicle: Vehicle): Job | undefined {
  return vehicle.jobs.find((job) => isOpenRetest(vehicle, job));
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
