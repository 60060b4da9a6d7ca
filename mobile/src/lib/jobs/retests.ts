import { isJobOpen, type Job, type Vehicle } from '@prepline/domain';

export function isOpenRetest(vehicle: Vehicle, job: Job): boolean {
  return isJobOpen(job) && vehicle.jobs.some(({ id, testResult }) => id === job.sourceJobId && testResult === 'fail');
}

/** The open jobs added since the test failed. Empty unless `job` is an open retest. */
export function listOpenRepairs(vehicle: Vehicle, job: Job): Job[] {
  if (!isOpenRetest(vehicle, job)) return [];
  return vehicle.jobs.filter((other) => other.id !== job.id && isJobOpen(other) && other.createdAt >= job.createdAt);
}
