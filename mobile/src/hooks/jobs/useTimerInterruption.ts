import { useState } from 'react';
import { interruptionStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { useWorkspaceState } from '@/hooks/useWorkspaceState';

/** The message for a timer that ended because its job was cancelled or its vehicle left this phone. */
export function useTimerInterruption(runningJob: VehicleJob | undefined): string | undefined {
  const [trackedJob, setTrackedJob] = useState(runningJob);
  const currentJob = useWorkspaceState(
    (state) => trackedJob && state.vehicles.get(trackedJob.vehicle.id)?.jobs.find(({ id }) => id === trackedJob.job.id),
  );

  if (trackedJob && !runningJob && currentJob?.cancelledAt !== null) {
    const plate = formatRegistration(trackedJob.vehicle.registration);
    return currentJob
      ? interruptionStrings.formatCancelled(currentJob.title, plate)
      : interruptionStrings.formatRemoved(plate);
  }
  if (runningJob?.job.id !== trackedJob?.job.id) setTrackedJob(runningJob);
  return undefined;
}
