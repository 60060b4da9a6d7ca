import { isTimeEntryFlagged, type Job, type TimeEntry, type Vehicle } from '@prepline/domain';

export function listJobTimeEntries(vehicle: Vehicle, job: Job): TimeEntry[] {
  return vehicle.timeEntries.filter((entry) => entry.jobId === job.id);
}

/** The members whose timer is running on the job. */
export function listWorkingUids(vehicle: Vehicle, job: Job): string[] {
  return listJobTimeEntries(vehicle, job)
    .filter((entry) => entry.end === null)
    .map((entry) => entry.uid);
}

/** True when the member's timer on the vehicle has run past the limit, and so no longer counts. */
export function hasFlaggedTimer(vehicle: Vehicle, uid: string, now: string): boolean {
  return vehicle.timeEntries.some((entry) => entry.uid === uid && entry.end === null && isTimeEntryFlagged(entry, now));
}
