import { z } from 'zod';
import { dateSchema } from '../model';
import { addCalendarDays, countCalendarDays, getEarlier, getLater, getWeekStartDate } from '../rules';

const MAX_REPORT_DAYS = 366;

/** Both calendar dates are inclusive. */
export interface ReportPeriod {
  startDate: string;
  endDate: string;
}

export function countPeriodDays({ startDate, endDate }: ReportPeriod): number {
  return countCalendarDays(startDate, endDate) + 1;
}

export const reportPeriodSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine((period) => period.startDate <= period.endDate && countPeriodDays(period) <= MAX_REPORT_DAYS, {
    path: ['endDate'],
    error: `startDate to endDate must span 1 to ${MAX_REPORT_DAYS} days`,
  });

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStartDate(date: string, monthOffset = 0): string {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return monthStart.toISOString().slice(0, 10);
}

export const PERIOD_PRESETS = ['thisWeek', 'lastWeek', 'last8Weeks', 'thisMonth', 'lastMonth', 'last12Months'] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function getPresetPeriod(preset: PeriodPreset, today: string): ReportPeriod {
  const weekStartDate = getWeekStartDate(today);
  const monthStartDate = getMonthStartDate(today);
  return {
    thisWeek: { startDate: weekStartDate, endDate: today },
    lastWeek: { startDate: addCalendarDays(weekStartDate, -7), endDate: addCalendarDays(weekStartDate, -1) },
    last8Weeks: { startDate: addCalendarDays(weekStartDate, -7 * 7), endDate: today },
    thisMonth: { startDate: monthStartDate, endDate: today },
    lastMonth: { startDate: getMonthStartDate(today, -1), endDate: addCalendarDays(monthStartDate, -1) },
    last12Months: { startDate: getMonthStartDate(today, -11), endDate: today },
  }[preset];
}

/** Sets `startDate`, and moves `endDate` by the least amount that keeps the period valid. */
export function setPeriodStart({ endDate }: ReportPeriod, startDate: string): ReportPeriod {
  const latestEndDate = addCalendarDays(startDate, MAX_REPORT_DAYS - 1);
  return { startDate, endDate: getEarlier(getLater(endDate, startDate), latestEndDate) };
}

/** Sets `endDate`, and moves `startDate` by the least amount that keeps the period valid. */
export function setPeriodEnd({ startDate }: ReportPeriod, endDate: string): ReportPeriod {
  const earliestStartDate = addCalendarDays(endDate, 1 - MAX_REPORT_DAYS);
  return { startDate: getLater(getEarlier(startDate, endDate), earliestStartDate), endDate };
}
