import { createSearchKey, findActiveVehicle } from '@prepline/domain';
import { useMemo } from 'react';
import { useVehicles } from '@/hooks/useWorkspaceState';
import { useIndexedVehicles } from './useVehicleIndex';
import { useVehicleLookup } from './useVehicleLookup';

/**
 * Looks up the registration typed for `vehicleId`. `existingVehicle` is another active vehicle with that registration,
 * or failing that, with one that differs only in O/0 and I/1.
 */
export function useRegistrationCheck(vehicleId: string, registration: string | undefined) {
  const vehicles = useVehicles();
  const entries = useIndexedVehicles();
  const matchingVehicle = useMemo(() => {
    if (registration === undefined) return undefined;
    const keyPrefix = `${createSearchKey(registration)}|`;
    return (
      findActiveVehicle(vehicles.values(), registration) ??
      entries.find((entry) => entry.searchKey.startsWith(keyPrefix))?.vehicle
    );
  }, [vehicles, entries, registration]);
  const existingVehicle = matchingVehicle?.id === vehicleId ? undefined : matchingVehicle;
  const isDuplicate = existingVehicle !== undefined && existingVehicle.registration === registration;
  const { status: lookupStatus, lookup } = useVehicleLookup(isDuplicate ? undefined : registration);
  return { existingVehicle, isDuplicate, lookupStatus, lookup };
}
