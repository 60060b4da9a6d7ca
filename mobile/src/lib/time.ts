import { getCalendarDate, getDayStart, getElapsedMs, getWallClockTime } from '@prepline/domain';
import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';
import { commonStrings, formatCount } from '@/i18n/common';
import { capitaliseFirst } from './text';

/** Formats a `YYYY-MM-DD` calendar date, by default as "14 Mar 2027". */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

export function formatTimestampDate(timestamp: string, timeZone: string, pattern?: string): string {
  return formatDate(getCalendarDate(timestamp, timeZone), pattern);
}

/** "7:58" */
export function formatTime(timestamp: string, timeZone: string): string {
  return getWallClockTime(timestamp, timeZone).slice(11).replace(/^0/, '');
}

/** "14 Mar, 7:58" */
export function formatDateTime(timestamp: string, timeZone: string): string {
  return `${formatTimestampDate(timestamp, timeZone, 'd MMM')}, ${formatTime(timestamp, timeZone)}`;
}

/** "45m", "2h" or "8h 04m" */
export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${String(minutes).padStart(2, '0')}m`;
}

export function formatDuration(durationMs: number): string {
  return formatMinutes(Math.round(durationMs / millisecondsInMinute));
}

/** A running job's time as ["1h 02m", "05s"]. Without units, "29:22" reads as hours and minutes. */
export function formatElapsedParts(durationMs: number): [minutes: string, seconds: string] {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return [formatMinutes(Math.floor(totalSeconds / 60)), `${String(totalSeconds % 60).padStart(2, '0')}s`];
}

/** A recording's length: "0:42" or "1:02:05" */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** "35m", "2h" or "3 days" */
export function formatAge(timestamp: string, now: string): string {
  const ageMs = getElapsedMs(timestamp, now);
  if (ageMs < millisecondsInHour) return formatMinutes(Math.max(1, Math.floor(ageMs / millisecondsInMinute)));
  if (ageMs < millisecondsInDay) return formatMinutes(Math.floor(ageMs / millisecondsInHour) * minutesInHour);
  return formatCount(Math.floor(ageMs / millisecondsInDay), 'day');
}

/** "just now" or "25m ago" */
export function formatTimeAgo(timestamp: string, now: string): string {
  return getElapsedMs(timestamp, now) < millisecondsInMinute
    ? commonStrings.justNow
    : commonStrings.formatAgo(formatAge(timestamp, now));
}

/** "25m ago" today, then "Yesterday, 14:05", "Monday, 14:05" or "4 Jan". A timestamp at midnight stands for its whole day. */
export function formatRecentTime(timestamp: string, now: string, timeZone: string): string {
  const date = getCalendarDate(timestamp, timeZone);
  const dayCount = differenceInCalendarDays(parseISO(getCalendarDate(now, timeZone)), parseISO(date));
  const isWholeDay = timestamp === getDayStart(date, timeZone);
  if (dayCount <= 0) return isWholeDay ? commonStrings.today : capitaliseFirst(formatTimeAgo(timestamp, now));
  if (dayCount >= daysInWeek) return formatDate(date, 'd MMM');
  const day = dayCount === 1 ? commonStrings.yesterday : formatDate(date, 'EEEE');
  return isWholeDay ? day : `${day}, ${formatTime(timestamp, timeZone)}`;
}
