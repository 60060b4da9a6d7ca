import { addCalendarDays, getWeekStartDate } from '../rules';
import { countPeriodDays, getMonthStartDate, type ReportPeriod } from './periods';

export const BUCKET_UNITS = ['day', 'week', 'month'] as const;

export type BucketUnit = (typeof BUCKET_UNITS)[number];

const MAX_DAILY_PERIOD_DAYS = 14;
const MAX_WEEKLY_PERIOD_DAYS = 92;

/** The finest unit that divides `period` into at most 14 buckets. */
export function getBucketUnit(period: ReportPeriod): BucketUnit {
  const dayCount = countPeriodDays(period);
  if (dayCount <= MAX_DAILY_PERIOD_DAYS) return 'day';
  return dayCount <= MAX_WEEKLY_PERIOD_DAYS ? 'week' : 'month';
}

function getNextBucketStartDate(date: string, unit: BucketUnit): string {
  if (unit === 'month') return getMonthStartDate(date, 1);
  return unit === 'week' ? addCalendarDays(getWeekStartDate(date), 7) : addCalendarDays(date, 1);
}

/** The first bucket starts at `startDate`, so it can be a partial week or month. */
export function listBucketStartDates({ startDate, endDate }: ReportPeriod, unit: BucketUnit): string[] {
  const startDates: string[] = [];
  for (let date = startDate; date <= endDate; date = getNextBucketStartDate(date, unit)) startDates.push(date);
  return startDates;
}
