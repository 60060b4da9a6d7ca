import { useMemo } from 'react';
import { useSettings } from '@/hooks/useWorkspaceState';
import { useIndexedVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { listApprovalQueue } from '@/lib/jobs/jobLists';
import { listVehiclesToCheck } from '@/lib/jobs/unrequestedWork';

/** The requested jobs, and their vehicles followed by those that have only damage drafts or unrequested jobs. */
export function useApprovalQueue() {
  const entries = useIndexedVehicles();
  const settings = useSettings();
  return useMemo(() => {
    const { vehicles, jobs } = listApprovalQueue(entries);
    return { vehicles: [...vehicles, ...listVehiclesToCheck(entries, settings)], jobs };
  }, [entries, settings]);
}
