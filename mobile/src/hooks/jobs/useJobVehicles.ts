import type { Vehicle } from '@prepline/domain';
import { useMemo } from 'react';
import { useSiteVehicles } from '@/hooks/vehicles/useVehicleIndex';

/** The vehicles whose jobs are listed: those that pass the site filter, most urgent first. */
export function useJobVehicles(): readonly Vehicle[] {
  const entries = useSiteVehicles();
  return useMemo(() => entries.map((entry) => entry.vehicle), [entries]);
}
