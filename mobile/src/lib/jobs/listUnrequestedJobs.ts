import { isApprovalRequired, isJobOpen, type Job, type Settings, type Vehicle } from '@prepline/domain';

/** The planned jobs that cannot start until someone requests approval. */
export function listUnrequestedJobs(vehicle: Vehicle, settings: Settings): Job[] {
  return vehicle.jobs.filter(
    (job) => job.state === 'planned' && isJobOpen(job) && isApprovalRequired(settings, job.processId),
  );
}
