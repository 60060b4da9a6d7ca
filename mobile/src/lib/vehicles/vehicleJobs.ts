import { getJobCostPence, isJobCosted, isJobOpen, type Job, type Vehicle } from '@prepline/domain';

/** The open job that repeats a failed test. */
export function findOpenRetest({ jobs }: Vehicle): Job | undefined {
  return jobs.find(
    (job) => isJobOpen(job) && jobs.some(({ id, testResult }) => id === job.sourceJobId && testResult === 'fail'),
  );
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
