import type { Job } from '@prepline/domain';

export function getJobPath(job: Pick<Job, 'id' | 'vehicleId'>): string {
  return `/vehicles/${job.vehicleId}/jobs/${job.id}`;
}
