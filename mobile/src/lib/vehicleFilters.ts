import { createSearchKey, findVehicleProcess, isVehicleOverdue } from '@prepline/domain';
import type { IndexedVehicle } from './createVehicleIndex';

export const STATUS_FILTERS = ['checked_in', 'in_prep', 'overdue', 'ready'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface VehicleFilters {
  searchText: string;
  status: StatusFilter | null;
  processId: string | null;
}

export const NO_FILTERS: VehicleFilters = { searchText: '', status: null, processId: null };

export function matchesStatus({ vehicle, dueDate }: IndexedVehicle, status: StatusFilter, today: string): boolean {
  return status === 'overdue' ? isVehicleOverdue(vehicle, dueDate, today) : vehicle.status === status;
}

export function filterVehicles(
  entries: readonly IndexedVehicle[],
  { searchText, status, processId }: VehicleFilters,
  today: string,
): IndexedVehicle[] {
  const searchKey = createSearchKey(searchText);
  return entries.filter(
    (entry) =>
      entry.searchKey.includes(searchKey) &&
      (status === null || matchesStatus(entry, status, today)) &&
      (processId === null || (findVehicleProcess(entry.vehicle, processId)?.state ?? 'done') !== 'done'),
  );
}
