import type { WorkspaceState } from '@prepline/domain';
import type { ApiSchemas } from '@/types/api';
import { groupRecordsByUid, type TimeRecord } from './timeRecords';

/** Skips entries on `localVehicles`, which the phone holds again after a restore. */
export function groupArchivedRecords(
  timeEntries: ApiSchemas['ArchivedTime']['timeEntries'],
  localVehicles: WorkspaceState['vehicles'],
): ReadonlyMap<string, TimeRecord[]> {
  const vehicles = timeEntries
    .filter(({ vehicleId }) => !localVehicles.has(vehicleId))
    .map(({ registration, jobTitle, ...entry }) => ({
      id: entry.vehicleId,
      registration,
      status: 'archived' as const,
      jobs: [{ id: entry.jobId, title: jobTitle }],
      timeEntries: [entry],
    }));
  return groupRecordsByUid([], vehicles);
}
