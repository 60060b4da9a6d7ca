import { addCalendarDays } from '@prepline/domain';
import { daysInWeek } from 'date-fns/constants';
import { holdStrings } from '@/i18n/holds';
import { quickDateStrings } from '@/i18n/vehicles';
import { formatDate } from '@/lib/time';
import type { BadgeDescription } from './vehicleBadges';

const DAY_OFFSET_LABELS: Record<number, string> = {
  0: quickDateStrings.today,
  1: quickDateStrings.tomorrow,
  [daysInWeek]: quickDateStrings.nextWeek,
};

/** Today and each of the next seven days. */
export function listQuickDates(today: string): { value: string; label: string }[] {
  return Array.from({ length: daysInWeek + 1 }, (_, dayOffset) => {
    const value = addCalendarDays(today, dayOffset);
    return { value, label: DAY_OFFSET_LABELS[dayOffset] ?? formatDate(value, 'EEE') };
  });
}

export function describeChaseDate(chaseDate: string, today: string): BadgeDescription {
  const date = formatDate(chaseDate, 'EEE d MMM');
  if (chaseDate > today) return { label: holdStrings.formatChaseDate(date), tone: 'neutral', icon: 'calendar' };
  const label = chaseDate === today ? holdStrings.chaseToday : holdStrings.formatChaseOverdue(date);
  return { label, tone: 'danger', icon: 'calendar' };
}
