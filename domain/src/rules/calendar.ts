import { millisecondsInDay } from 'date-fns/constants';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

// A calendar date is `YYYY-MM-DD`. `Date.parse` reads it as UTC midnight, so date arithmetic has no DST gaps.

const MAX_CACHED_OFFSET_COUNT = 10_000;
const offsetsByDay = new Map<string, number>();

function computeOffsetMs(timeMs: number, timeZone: string): number {
  return Date.parse(formatInTimeZone(timeMs, timeZone, "yyyy-MM-dd'T'HH:mm:ss.SSS'Z'")) - timeMs;
}

/** The zone's offset at the start of a UTC day. `dayIndex` counts from the epoch. */
function getDayOffsetMs(dayIndex: number, timeZone: string): number {
  const key = `${timeZone}/${dayIndex}`;
  let offsetMs = offsetsByDay.get(key);
  if (offsetMs === undefined) {
    if (offsetsByDay.size >= MAX_CACHED_OFFSET_COUNT) offsetsByDay.clear();
    offsetMs = computeOffsetMs(dayIndex * millisecondsInDay, timeZone);
    offsetsByDay.set(key, offsetMs);
  }
  return offsetMs;
}

/** `YYYY-MM-DDTHH:mm` in the zone. Intl is slow on Hermes, so it runs once a day, except on a day of offset change. */
export function getWallClockTime(timestamp: string, timeZone: string): string {
  const timeMs = new Date(timestamp).getTime();
  const dayIndex = Math.floor(timeMs / millisecondsInDay);
  const dayOffsetMs = getDayOffsetMs(dayIndex, timeZone);
  const isOffsetConstant = dayOffsetMs === getDayOffsetMs(dayIndex + 1, timeZone);
  const offsetMs = isOffsetConstant ? dayOffsetMs : computeOffsetMs(timeMs, timeZone);
  return new Date(timeMs + offsetMs).toISOString().slice(0, 16);
}

export function getCalendarDate(timestamp: string, timeZone: string): string {
  return getWallClockTime(timestamp, timeZone).slice(0, 10);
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
