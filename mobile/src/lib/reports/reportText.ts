import type { BucketUnit, ReportPeriod } from '@prepline/domain';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { jobStrings } from '@/i18n/jobs';
import { reportStrings } from '@/i18n/reports';
import type { Reports } from '@/types/reports';
import { formatPence } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatDate, formatDuration } from '@/lib/time';

type Costs = Omit<Reports['costs']['total'], 'vehicleCount'>;

/** A change in a figure for which lower is better. */
export interface Trend {
  label: string;
  isIncrease: boolean;
}

const MAX_HOURS_WITH_MINUTES = 100;

/** "4 Jan – 10 Jan 2027", with both years when they differ. */
export function formatReportPeriod({ startDate, endDate }: ReportPeriod): string {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'd MMM' : undefined)} – ${formatDate(endDate)}`;
}

export function formatDayCount(dayCount: number | null): string {
  return dayCount?.toFixed(1) ?? reportStrings.noValue;
}

/** "3h 20m" below a day, otherwise "1.5 days". */
export function formatWait(durationMs: number): string {
  return durationMs < millisecondsInDay
    ? formatDuration(durationMs)
    : reportStrings.speed.formatDays(formatDayCount(durationMs / millisecondsInDay));
}

/** "38h 20m", or "1,204h" for a large total. */
export function formatTotalHours(durationMs: number): string {
  const hourCount = durationMs / millisecondsInHour;
  return hourCount < MAX_HOURS_WITH_MINUTES
    ? formatDuration(durationMs)
    : `${Math.round(hourCount).toLocaleString('en-GB')}h`;
}

export function formatPercentage(part: number, total: number): string {
  return total === 0 ? reportStrings.noValue : `${Math.round((part / total) * 100)}%`;
}

/** Compares the last two complete buckets. Undefined when either is empty or both show the same value. */
export function getCompletionTrend(
  completeBuckets: Reports['speed']['buckets'],
  bucketUnit: BucketUnit,
): Trend | undefined {
  const latestDays = completeBuckets.at(-1)?.averageDays ?? null;
  const previousDays = completeBuckets.at(-2)?.averageDays ?? null;
  if (latestDays === null || previousDays === null) return undefined;
  // Subtracts the rounded values, so that the difference agrees with the chart's labels.
  const change = Number(formatDayCount(latestDays)) - Number(formatDayCount(previousDays));
  if (change === 0) return undefined;
  const label = reportStrings.speed.formatTrend(bucketUnit, formatDayCount(Math.abs(change)), change < 0);
  return { label, isIncrease: change > 0 };
}

export function getLabourTrend({
  comparedWorkedMs,
  comparedLabourMinutes,
}: Reports['jobs']['total']): Trend | undefined {
  if (comparedLabourMinutes === 0) return undefined;
  const percentage = Math.round((comparedWorkedMs / (comparedLabourMinutes * millisecondsInMinute) - 1) * 100);
  if (percentage === 0) return undefined;
  const isIncrease = percentage > 0;
  return { label: reportStrings.jobs.formatVariance(`${Math.abs(percentage)}%`, isIncrease), isIncrease };
}

/** "£20.00 over estimate", or undefined when the actual costs equal their estimates. */
export function describeSpendVariance({ comparedActualPence, comparedEstimatePence }: Costs): string | undefined {
  const variancePence = comparedActualPence - comparedEstimatePence;
  if (variancePence === 0) return undefined;
  return reportStrings.costs.formatVariance(formatPence(Math.abs(variancePence)), variancePence > 0);
}

/** "3 jobs · £20.00 over estimate · plus 1 unpriced" */
export function describeCosts(costs: Costs): string {
  return joinDetails(
    reportStrings.formatJobCount(costs.jobCount),
    describeSpendVariance(costs),
    costs.unpricedCount > 0 && jobStrings.formatUnpriced(costs.unpricedCount),
  );
}

/** Axis labels. A day or week names its month only where the month changes. */
export function listBucketLabels({ buckets, bucketUnit }: Pick<Reports['speed'], 'buckets' | 'bucketUnit'>): string[] {
  return buckets.map(({ startDate }, index) => {
    if (bucketUnit === 'month') return formatDate(startDate, 'MMM');
    const isSameMonth = buckets[index - 1]?.startDate.slice(0, 7) === startDate.slice(0, 7);
    return formatDate(startDate, isSameMonth ? 'd' : 'd MMM').replace(' ', '\n');
  });
}
