import type { Job, TimeEntry, Vehicle } from '@prepline/domain';

export function listJobTimeEntries(vehicle: Vehicle, job: Job): TimeEntry[] {
  return vehicle.timeEntries.filter((entry) => entry.jobId === job.id);
}

/** The members whose timer is running on the job. */
export function listWorkingUids(vehicle: Vehicle, job: Job): string[] {
  return listJobTimeEntries(vehicle, job)
    .filter((entry) => entry.end === null)
    .map((entry) => entry.uid);
}
