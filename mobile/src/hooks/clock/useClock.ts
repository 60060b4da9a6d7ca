import { findOpenClockEntry, isClockEntryFlagged } from '@prepline/domain';
import { useMemo } from 'react';
import { clockStrings } from '@/i18n/clock';
import { findRunningJob } from '@/lib/jobs/jobLists';
import { formatTime } from '@/lib/time';
import { useNow } from '@/hooks/useNow';
import { useMemberServices } from '@/hooks/useServices';
import { useVehicles, useWorkspace, useWorkspaceState } from '@/hooks/useWorkspaceState';

export function useOpenClockEntry() {
  const { uid } = useMemberServices().identity;
  const clockEntries = useWorkspaceState((state) => state.clockEntries);
  return useMemo(() => findOpenClockEntry(clockEntries.values(), uid), [clockEntries, uid]);
}

/** The job that the signed-in member is timing. */
export function useRunningJob() {
  const { uid } = useMemberServices().identity;
  const vehicles = useVehicles();
  return useMemo(() => findRunningJob(vehicles.values(), uid), [vehicles, uid]);
}

/** "Clocked in since 7:58", or why not. */
export function useShiftLabel(): string {
  const entry = useOpenClockEntry();
  const { timeZone } = useWorkspace();
  const now = useNow();
  if (!entry) return clockStrings.clockedOut;
  return isClockEntryFlagged(entry, now)
    ? clockStrings.forgottenBanner
    : clockStrings.formatClockedIn(formatTime(entry.inAt, timeZone));
}
