import type { Vehicle } from '@prepline/domain';
import { useMemo } from 'react';
import { useSettings } from '@/hooks/useWorkspaceState';
import { useIndexedVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { isDamageDraft } from '@/lib/damage/damageItems';
import { isAwaitingApproval } from '@/lib/jobs/jobLists';
import { listUnrequestedJobs } from '@/lib/jobs/listUnrequestedJobs';

/** The requested jobs, and their vehicles followed by those that have only damage drafts or unrequested jobs. */
export function useApprovalQueue() {
  const entries = useIndexedVehicles();
  const settings = useSettings();
  return useMemo(() => {
    const vehiclesToApprove: Vehicle[] = [];
    const vehiclesToCheck: Vehicle[] = [];
    for (const { vehicle } of entries) {
      if (vehicle.jobs.some(isAwaitingApproval)) vehiclesToApprove.push(vehicle);
      else if (vehicle.damageItems.some(isDamageDraft) || listUnrequestedJobs(vehicle, settings).length > 0)
        vehiclesToCheck.push(vehicle);
    }
    return {
      vehicles: [...vehiclesToApprove, ...vehiclesToCheck],
      jobs: vehiclesToApprove.flatMap((vehicle) => vehicle.jobs.filter(isAwaitingApproval)),
    };
  }, [entries, settings]);
}
