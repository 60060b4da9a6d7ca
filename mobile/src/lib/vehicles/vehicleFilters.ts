import {
  compareStrings,
  createSearchKey,
  findOpenHold,
  findVehicleProcess,
  isVehicleLeavingToday,
  isVehicleOverdue,
  type Vehicle,
} from '@prepline/domain';
import type { IndexedVehicle } from './createVehicleIndex';

export const STATUS_FILTERS = [
  'leaving_today',
  'on_hold',
  'overdue',
  'sold',
  'checked_in',
  'in_prep',
  'ready',
] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const SORT_ORDERS = ['urgency', 'newest', 'registration'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface VehicleFilters {
  searchText: string;
  status: StatusFilter | null;
  processId: string | null;
}

export const NO_FILTERS: VehicleFilters = { searchText: '', status: null, processId: null };

export function hasFilters({ searchText, status, processId }: VehicleFilters): boolean {
  return searchText !== '' || status !== null || processId !== null;
}

export function matchesStatus({ vehicle, dueDate }: IndexedVehicle, status: StatusFilter, today: string): boolean {
  switch (status) {
    case 'leaving_today':
      return isVehicleLeavingToday(vehicle, dueDate, today);
    case 'on_hold':
      return findOpenHold(vehicle) !== undefined;
    case 'overdue':
      return isVehicleOverdue(vehicle, dueDate, today);
    case 'sold':
      return vehicle.isSold;
    default:
      return vehicle.status === status;
  }
}

export function matchesStockNumber({ stockNo }: Vehicle, searchText: string): boolean {
  const searchKey = createSearchKey(searchText);
  return stockNo !== null && searchKey !== '' && createSearchKey(stockNo).includes(searchKey);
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

/** `entries` must already be in urgency order, as the vehicle index returns them. */
export function sortVehicles(entries: readonly IndexedVehicle[], order: SortOrder): readonly IndexedVehicle[] {
  if (order === 'urgency') return entries;
  return [...entries].sort(({ vehicle: first }, { vehicle: second }) =>
    order === 'newest'
      ? compareStrings(second.checkedInAt, first.checkedInAt)
      : compareStrings(first.registration, second.registration),
  );
}
