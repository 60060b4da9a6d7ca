import { useState } from 'react';
import { interruptionStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { useWorkspaceState } from '@/hooks/useWorkspaceState';

/** The message for a timer that ended because its job was cancelled or its vehicle left this phone. */
export function useTimerInterruption(runningJob: VehicleJob | undefined): string | undefined {
  const [tracked, setTracked] = useState(runningJob);
  const currentJob = useWorkspaceState(
    (state) => tracked && state.vehicles.get(tracked.vehicle.id)?.jobs.find(({ id }) => id === tracked.job.id),
  );

  if (tracked && !runningJob && currentJob?.cancelledAt !== null) {
    const plate = formatRegistration(tracked.vehicle.registration);
    return currentJob
      ? interruptionStrings.formatCancelled(currentJob.title, plate)
      : interruptionStrings.formatRemoved(plate);
  }
  if (runningJob?.job.id !== tracked?.job.id) setTracked(runningJob);
  return undefined;
}
