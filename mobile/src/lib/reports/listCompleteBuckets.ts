import { addCalendarDays, getCalendarDate, listBucketStartDates } from '@prepline/domain';
import type { Reports } from '@/types/reports';

/**
 * The buckets without the last one, if it was still running or the period cuts it short. A partial week is biased:
 * the cars that finish on its first days have waited over a weekend.
 */
export function listCompleteBuckets({ buckets, bucketUnit, endDate, generatedAt }: Reports['speed'], timeZone: string) {
  const hasPeriodEnded = endDate < getCalendarDate(generatedAt, timeZone);
  const boundaryPeriod = { startDate: endDate, endDate: addCalendarDays(endDate, 1) };
  const endsOnBucketBoundary = listBucketStartDates(boundaryPeriod, bucketUnit).length === 2;
  return hasPeriodEnded && endsOnBucketBoundary ? buckets : buckets.slice(0, -1);
}
