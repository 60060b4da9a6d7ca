import { millisecondsInDay } from 'date-fns/constants';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

// A calendar date is `YYYY-MM-DD`. `Date.parse` reads it as UTC midnight, so date arithmetic has no DST gaps.

export function getCalendarDate(timestamp: string, timeZone: string): string {
  return formatInTimeZone(timestamp, timeZone, 'yyyy-MM-dd');
}

/** `time` is `HH:mm` on the zone's wall clock. */
export function getZonedTimestamp(date: string, time: string, timeZone: string): string {
  return fromZonedTime(`${date}T${time}:00`, timeZone).toISOString();
}

export function getDayStart(date: string, timeZone: string): string {
  return getZonedTimestamp(date, '00:00', timeZone);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countCalendarDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Weeks start on Monday. */
export function getWeekStartDate(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addCalendarDays(date, -daysSinceMonday);
}
