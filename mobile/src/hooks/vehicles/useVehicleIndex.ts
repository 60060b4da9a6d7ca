import { createContext, use, useMemo } from 'react';
import { createVehicleIndex, type IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useVehicles, useWorkspace } from '@/hooks/useWorkspaceState';

export const VehicleIndexContext = createContext<ReturnType<typeof createVehicleIndex> | null>(null);

export function useVehicleIndexValue() {
  const { timeZone, targetDays } = useWorkspace();
  return useMemo(() => createVehicleIndex({ timeZone, targetDays }), [timeZone, targetDays]);
}

/** Every active vehicle on the phone, most urgent first. */
export function useIndexedVehicles(): readonly IndexedVehicle[] {
  const listIndexedVehicles = use(VehicleIndexContext);
  if (!listIndexedVehicles) throw new Error('useIndexedVehicles requires a VehicleIndexContext provider');
  return listIndexedVehicles(useVehicles());
}

/** The active vehicles that pass the site filter, most urgent first. */
export function useSiteVehicles(): readonly IndexedVehicle[] {
  const entries = useIndexedVehicles();
  const { siteIds } = useSiteFilter();
  return useMemo(
    () => (siteIds.length === 0 ? entries : entries.filter(({ vehicle }) => siteIds.includes(vehicle.siteId))),
    [entries, siteIds],
  );
}
