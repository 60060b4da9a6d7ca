import { useMemo } from 'react';
import { useSettings, useVehicles } from '@/hooks/useWorkspaceState';
import { countRequestedJobs } from '@/lib/jobs/jobLists';
import { countVehiclesToCheck } from '@/lib/jobs/unrequestedWork';

/** The number in the heading of Approvals: the requested jobs or, without any, the vehicles to check. */
export function useApprovalCount(): number {
  const vehicles = useVehicles();
  const settings = useSettings();
  return useMemo(
    () => countRequestedJobs(vehicles.values()) || countVehiclesToCheck(vehicles.values(), settings),
    [vehicles, settings],
  );
}
