import { exceedsShiftLimit } from '@prepline/domain';
import { Banner } from '@/components/ui';
import { correctionStrings } from '@/i18n/clock';
import { findPeriodProblem } from '@/lib/clock/timeCorrections';
import { createRecordInterval, type Period, type TimeRecord } from '@/lib/clock/timeRecords';
import { formatDuration } from '@/lib/time';

interface PeriodBannerProps {
  kind: TimeRecord['kind'];
  period: Period;
  now: string;
}

/** Says what an entered period counts as, or why it cannot be saved. */
export function PeriodBanner({ kind, period, now }: PeriodBannerProps) {
  const { start, end } = period;
  const problem = findPeriodProblem(kind, period, now);
  if (problem) return <Banner tone="danger" message={correctionStrings.problems[problem]} />;
  if (end === null) return <Banner icon="clock" message={correctionStrings.staysOpen} />;
  const interval = createRecordInterval(kind, period, end);
  const message = correctionStrings.formatTotal(formatDuration(interval.endMs - interval.startMs));
  return <Banner icon="clock" tone={exceedsShiftLimit(start, end) ? 'warning' : 'action'} message={message} />;
}
