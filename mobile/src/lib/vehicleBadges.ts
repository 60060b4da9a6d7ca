import {
  countCalendarDays,
  getDueDate,
  getPrepDayNumber,
  type DuePolicy,
  type Vehicle,
  type VehicleLookup,
} from '@prepline/domain';
import { addMonths, parseISO } from 'date-fns';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { vehicleFieldStrings, vehicleStrings } from '@/i18n/vehicles';
import { capitaliseFirst, joinDetails } from './text';
import { formatDate } from './time';

const SHORT_TEST_MONTHS = 6;

export interface BadgeDescription {
  label: string;
  tone: Tone;
  icon?: IconName;
}

function describeDueDate(dueDate: string, today: string): string {
  const daysLeft = countCalendarDays(today, dueDate);
  if (daysLeft < 0) return vehicleStrings.formatLate(-daysLeft);
  if (daysLeft <= 1) return daysLeft === 0 ? vehicleStrings.dueToday : vehicleStrings.dueTomorrow;
  return vehicleStrings.formatDueDate(formatDate(dueDate, daysLeft < 7 ? 'EEE' : 'd MMM'));
}

export function describePriority(vehicle: Vehicle, policy: DuePolicy, today: string): BadgeDescription {
  const soldLabel = vehicle.isSold && vehicleStrings.sold;
  if (vehicle.status === 'archived')
    return { label: vehicleStrings.statuses.archived, tone: 'neutral', icon: 'archive' };
  if (vehicle.status === 'ready')
    return { label: joinDetails(soldLabel, vehicleStrings.statuses.ready), tone: 'success', icon: 'success' };

  const dueDate = getDueDate(vehicle, policy);
  if (vehicle.isSold)
    return {
      label: joinDetails(soldLabel, describeDueDate(dueDate, today)),
      tone: dueDate <= today ? 'danger' : 'action',
      icon: 'flag',
    };
  if (vehicle.dueDate !== null)
    return {
      label: capitaliseFirst(describeDueDate(dueDate, today)),
      tone: dueDate <= today ? 'warning' : 'neutral',
      icon: 'calendar',
    };

  const label = `${vehicleStrings.formatDay(getPrepDayNumber(vehicle, policy, today))} ${vehicleStrings.formatTarget(policy.targetDays)}`;
  return dueDate < today ? { label, tone: 'warning', icon: 'clockSelected' } : { label, tone: 'neutral' };
}

export function listTestBadges(
  { testExpiry, testStatus }: Pick<VehicleLookup, 'testExpiry' | 'testStatus'>,
  today: string,
): BadgeDescription[] {
  const hasFailed = testStatus === 'FAIL' || testStatus === 'FAIL_CERTIFICATE_VALID';
  const badges: BadgeDescription[] = hasFailed
    ? [{ label: vehicleFieldStrings.testFailed, tone: 'danger', icon: 'error' }]
    : [];
  if (testExpiry === null) return badges;

  const date = formatDate(testExpiry);
  if (testExpiry < today)
    return [...badges, { label: vehicleFieldStrings.formatTestExpired(date), tone: 'danger', icon: 'error' }];
  const isShort = parseISO(testExpiry) < addMonths(parseISO(today), SHORT_TEST_MONTHS);
  const label =
    testStatus === 'NOT_DUE' ? vehicleFieldStrings.formatFirstTestDue(date) : vehicleFieldStrings.formatTestValid(date);
  return [...badges, { label, tone: isShort ? 'warning' : 'success', icon: isShort ? 'warning' : 'test' }];
}
