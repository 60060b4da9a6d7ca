import {
  countCalendarDays,
  getCalendarDate,
  getDueDate,
  getPrepDayNumber,
  isMileageBelowLastTest,
  isTestExpiringSoon,
  type DuePolicy,
  type Vehicle,
  type VehicleLookup,
} from '@prepline/domain';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { advisoryStrings, recallStrings, vehicleFieldStrings, vehicleStrings } from '@/i18n/vehicles';
import { capitaliseFirst, joinDetails } from '@/lib/text';
import { formatDate } from '@/lib/time';
import { findLatestTest } from './vehicleJobs';

export interface BadgeDescription {
  label: string;
  tone: Tone;
  icon?: IconName;
}

function describeDueDate(dueDate: string, today: string): string {
  const daysLeft = countCalendarDays(today, dueDate);
  if (daysLeft < 0) return vehicleStrings.formatOverdue(-daysLeft);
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
  if (dueDate < today) return { label: describeDueDate(dueDate, today), tone: 'warning', icon: 'clockSelected' };

  const label = `${vehicleStrings.formatDay(getPrepDayNumber(vehicle, policy, today))} ${vehicleStrings.formatTarget(policy.targetDays)}`;
  return { label, tone: 'neutral' };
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
  const isShort = isTestExpiringSoon(testExpiry, today);
  const expiryLabel = isShort ? vehicleFieldStrings.formatShortTest(date) : vehicleFieldStrings.formatTestValid(date);
  const label = testStatus === 'NOT_DUE' ? vehicleFieldStrings.formatFirstTestDue(date) : expiryLabel;
  return [...badges, { label, tone: isShort ? 'warning' : 'success', icon: isShort ? 'warning' : 'test' }];
}

const RECALL_STYLES = {
  outstanding: { tone: 'danger', icon: 'error' },
  unavailable: { tone: 'warning', icon: 'warning' },
  unchecked: { tone: 'warning', icon: 'warning' },
  resolved: { tone: 'neutral' },
  repaired: { tone: 'neutral' },
  none_found: { tone: 'neutral' },
} as const;

export function describeRecall(recallStatus: VehicleLookup['recallStatus'], isResolved = false): BadgeDescription {
  const status = recallStatus === 'outstanding' && isResolved ? 'resolved' : (recallStatus ?? 'unchecked');
  return { label: recallStrings.statuses[status], ...RECALL_STYLES[status] };
}

/** The advisory count and recall status of a look-up. */
export function listHistoryBadges({ advisories, recallStatus }: VehicleLookup): BadgeDescription[] {
  const recallBadge = describeRecall(recallStatus);
  if (advisories.length === 0) return [recallBadge];
  return [{ label: advisoryStrings.formatCount(advisories.length), tone: 'neutral' }, recallBadge];
}

export function getMileageWarning({
  mileage,
  lastTestMileage,
}: Pick<Vehicle, 'mileage' | 'lastTestMileage'>): string | null {
  if (lastTestMileage === null || !isMileageBelowLastTest({ mileage, lastTestMileage })) return null;
  return vehicleFieldStrings.formatLowMileage(lastTestMileage);
}

/** The national record can lag, so a pass recorded here replaces the MOT warnings that predate it. */
function listTestWarnings(vehicle: Vehicle, today: string, timeZone: string): BadgeDescription[] {
  const listWarningsOn = (date: string) => listTestBadges(vehicle, date).filter(({ tone }) => tone !== 'success');
  const latestTest = findLatestTest(vehicle);
  if (latestTest?.testResult !== 'pass' || latestTest.completedAt === null) return listWarningsOn(today);

  const passDate = getCalendarDate(latestTest.completedAt, timeZone);
  if (listWarningsOn(passDate).length === 0) return listWarningsOn(today);
  return [{ label: vehicleFieldStrings.formatTestPassed(formatDate(passDate)), tone: 'success', icon: 'test' }];
}

/** The MOT, mileage and recall-check problems of a vehicle. An outstanding recall has a banner of its own. */
export function listWarningBadges(vehicle: Vehicle, today: string, timeZone: string): BadgeDescription[] {
  const badges = listTestWarnings(vehicle, today, timeZone);
  const mileageWarning = getMileageWarning(vehicle);
  if (mileageWarning) badges.push({ label: mileageWarning, tone: 'warning', icon: 'warning' });
  if (vehicle.recallStatus === 'unavailable') badges.push(describeRecall(vehicle.recallStatus));
  return badges;
}
