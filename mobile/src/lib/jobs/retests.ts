import { isJobOpen, isOpenRetest, type Job, type Vehicle } from '@prepline/domain';

/** The open jobs added since the test failed. Empty unless `job` is an open retest. */
export function listOpenRepairs(vehicle: Vehicle, job: Job): Job[] {
  if (!isOpenRetest(vehicle, job)) return [];
  return vehicle.jobs.filter((other) => other.id !== job.id && isJobOpen(other) && other.createdAt >= job.createdAt);
}
