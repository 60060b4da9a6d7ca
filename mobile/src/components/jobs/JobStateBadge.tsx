import { sumWorkedMs } from '@prepline/domain';
import { Badge } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { getDisplayState } from '@/lib/jobs/jobText';
import { hasFlaggedTimer, listJobTimeEntries, listWorkingUids } from '@/lib/jobs/jobTimers';
import { formatElapsedParts } from '@/lib/time';

const STATE_STYLES = {
  planned: { tone: 'neutral', icon: 'prepPlan' },
  requested: { tone: 'warning', icon: 'waiting' },
  rejected: { tone: 'danger', icon: 'close' },
  approved: { tone: 'action', icon: 'check' },
  in_progress: { tone: 'action', icon: 'play' },
  paused: { tone: 'warning', icon: 'pause' },
  completed: { tone: 'success', icon: 'success' },
  passed: { tone: 'success', icon: 'test' },
  failed: { tone: 'danger', icon: 'error' },
  cancelled: { tone: 'neutral', icon: 'cancelled' },
} as const;

export function JobStateBadge({ vehicle, job }: VehicleJob) {
  const state = getDisplayState(vehicle, job);
  const isRunning = state === 'in_progress';
  const now = useNow(isRunning ? 1000 : null);
  if (isRunning && listWorkingUids(vehicle, job).every((uid) => hasFlaggedTimer(vehicle, uid, now)))
    return <Badge tone="warning" icon="flag" label={jobStrings.timerLeftRunning} />;
  const timer = isRunning ? ` ${formatElapsedParts(sumWorkedMs(listJobTimeEntries(vehicle, job), now)).join(' ')}` : '';
  return <Badge {...STATE_STYLES[state]} label={jobStrings.states[state] + timer} />;
}
