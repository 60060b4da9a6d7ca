import { sumWorkedMs } from '@prepline/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import { Badge } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { getDisplayState } from '@/lib/jobs/jobText';
import { hasFlaggedTimer, listJobTimeEntries, listWorkingUids } from '@/lib/jobs/jobTimers';
import { formatElapsedParts } from '@/lib/time';

const MINUTE_TICK_MS = 10_000;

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

/** `showsSeconds` suits a job's own screen. In a list the seconds would not fit beside the plate. */
export function JobStateBadge({ vehicle, job, showsSeconds = false }: VehicleJob & { showsSeconds?: boolean }) {
  const state = getDisplayState(vehicle, job);
  const isRunning = state === 'in_progress';
  const tickMs = showsSeconds ? millisecondsInSecond : MINUTE_TICK_MS;
  const now = useNow(isRunning ? tickMs : null);
  if (!isRunning) return <Badge {...STATE_STYLES[state]} label={jobStrings.states[state]} />;
  if (listWorkingUids(vehicle, job).every((uid) => hasFlaggedTimer(vehicle, uid, now)))
    return <Badge tone="warning" icon="flag" label={jobStrings.timerLeftRunning} />;
  const [minutes, seconds] = formatElapsedParts(sumWorkedMs(listJobTimeEntries(vehicle, job), now));
  return (
    <Badge
      {...STATE_STYLES[state]}
      label={jobStrings.formatRunning(showsSeconds ? `${minutes} ${seconds}` : minutes)}
    />
  );
}
