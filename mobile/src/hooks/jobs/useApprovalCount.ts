import { useMemo } from 'react';
import { useSettings, useVehicles } from '@/hooks/useWorkspaceState';
import { useIndexedVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { countRequestedJobs } from '@/lib/jobs/jobLists';
import { listVehiclesToCheck } from '@/lib/jobs/unrequestedWork';

/** The number in the heading of Approvals: the requested jobs or, without any, the vehicles to check. */
export function useApprovalCount(): number {
  const vehicles = useVehicles();
  const entries = useIndexedVehicles();
  const settings = useSettings();
  return useMemo(
    () => countRequestedJobs(vehicles.values()) || listVehiclesToCheck(entries, settings).length,
    [vehicles, entries, settings],
  );
}
