import { isClockEntryFlagged } from '@prepline/domain';
import { ForgottenShiftSheet } from '@/components/clock/ForgottenShiftSheet';
import { Banner } from '@/components/ui';
import { useOpenClockEntry } from '@/hooks/clock/useClock';
import { useNow } from '@/hooks/useNow';
import { useTimerInterruption } from '@/hooks/jobs/useTimerInterruption';
import { clockStrings } from '@/i18n/clock';
import { interruptionStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { openSheet } from '@/stores/sheetStore';
import { RunningJobCard } from './RunningJobCard';

/** The member's running job, or the reason that its timer no longer counts. */
export function CurrentJob({ runningJob, isInert }: { runningJob: VehicleJob | undefined; isInert: boolean }) {
  const now = useNow();
  const shift = useOpenClockEntry();
  const interruption = useTimerInterruption(runningJob);

  if (shift && isClockEntryFlagged(shift, now))
    return (
      <Banner
        tone="warning"
        icon="clock"
        message={clockStrings.enterFinishTime}
        detail={clockStrings.forgottenHint}
        onPress={() => openSheet(<ForgottenShiftSheet entry={shift} />)}
      />
    );
  if (runningJob) return <RunningJobCard {...runningJob} isInert={isInert} />;
  if (!shift || !interruption) return null;
  return <Banner tone="warning" icon="cancelled" message={interruption} detail={interruptionStrings.detail} />;
}
