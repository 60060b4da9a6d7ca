import {
  createUrgencyKey,
  createVehicleSearchKey,
  getCalendarDate,
  getDueDate,
  type DuePolicy,
  type Vehicle,
} from '@prepline/domain';
import { createSortedIndex } from '@/lib/createSortedIndex';
import { memoiseByIdentity, memoiseLast } from '@/lib/memoise';

export interface IndexedVehicle {
  vehicle: Vehicle;
  searchKey: string;
  urgencyKey: string;
  dueDate: string;
}

/** These keys outlive an index, which is replaced whenever `targetDays` changes. */
const getKeySelector = memoiseLast((timeZone: string) =>
  memoiseByIdentity((vehicle: Vehicle) => ({
    searchKey: createVehicleSearchKey(vehicle),
    /** Vehicles with equal keys have equal due dates. */
    dueDateKey: `${vehicle.dueDate}/${getCalendarDate(vehicle.checkedInAt, timeZone)}`,
  })),
);

/** Returns a function that lists the active vehicles in urgency order. */
export function createVehicleIndex(policy: DuePolicy) {
  const getKeys = getKeySelector(policy.timeZone);
  const dueDates: Record<string, string> = {};

  return createSortedIndex(
    (vehicle: Vehicle): IndexedVehicle[] => {
      if (vehicle.status === 'archived') return [];
      const { searchKey, dueDateKey } = getKeys(vehicle);
      const dueDate = (dueDates[dueDateKey] ??= getDueDate(vehicle, policy));
      return [{ vehicle, searchKey, dueDate, urgencyKey: createUrgencyKey(vehicle, dueDate) }];
    },
    (first, second) => (first.urgencyKey < second.urgencyKey ? -1 : 1),
  );
}
