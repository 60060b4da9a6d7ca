import { createUrgencyKey, createVehicleSearchKey, getDueDate, type DuePolicy, type Vehicle } from '@prepline/domain';

export interface IndexedVehicle {
  vehicle: Vehicle;
  searchKey: string;
  urgencyKey: string;
  dueDate: string;
}

/**
 * Returns a function that lists the active vehicles in urgency order. Vehicles are immutable, so their keys are
 * computed once, and a change to one vehicle recomputes only its own.
 */
export function createVehicleIndex(policy: DuePolicy) {
  let indexedMap: ReadonlyMap<string, Vehicle> = new Map();
  let entries: IndexedVehicle[] = [];

  return function listIndexedVehicles(vehicles: ReadonlyMap<string, Vehicle>): readonly IndexedVehicle[] {
    if (vehicles === indexedMap) return entries;
    entries = entries.filter(({ vehicle }) => vehicles.get(vehicle.id) === vehicle);
    vehicles.forEach((vehicle, id) => {
      if (indexedMap.get(id) === vehicle || vehicle.status === 'archived') return;
      const dueDate = getDueDate(vehicle, policy);
      entries.push({
        vehicle,
        searchKey: createVehicleSearchKey(vehicle),
        urgencyKey: createUrgencyKey(vehicle, dueDate),
        dueDate,
      });
    });
    indexedMap = vehicles;
    return entries.sort((first, second) => (first.urgencyKey < second.urgencyKey ? -1 : 1));
  };
}
