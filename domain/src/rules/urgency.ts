import type { VehicleFields, Workspace } from '../model';
import { addCalendarDays, countCalendarDays, getCalendarDate } from './calendar';

export type DuePolicy = Pick<Workspace, 'timeZone' | 'targetDays'>;
type DueFields = Pick<VehicleFields, 'id' | 'status' | 'isSold' | 'dueDate' | 'checkedInAt'>;

/** The check-in date is day 1. */
export function getPrepDayNumber(vehicle: DueFields, policy: DuePolicy, today: string): number {
  return Math.max(1, countCalendarDays(getCalendarDate(vehicle.checkedInAt, policy.timeZone), today) + 1);
}

/** The vehicle's own due date, otherwise the last of the workspace's target days. */
export function getDueDate(vehicle: DueFields, policy: DuePolicy): string {
  return (
    vehicle.dueDate ?? addCalendarDays(getCalendarDate(vehicle.checkedInAt, policy.timeZone), policy.targetDays - 1)
  );
}

export function isVehicleUnfinished(vehicle: Pick<VehicleFields, 'status'>): boolean {
  return vehicle.status === 'checked_in' || vehicle.status === 'in_prep';
}

export function isVehicleOverdue(vehicle: Pick<VehicleFields, 'status'>, dueDate: string, today: string): boolean {
  return isVehicleUnfinished(vehicle) && dueDate < today;
}

/** A sold or explicitly dated vehicle that is due today, or is late and still unfinished. */
export function isVehicleLeavingToday(vehicle: DueFields, dueDate: string, today: string): boolean {
  const hasDeadline = vehicle.isSold || vehicle.dueDate !== null;
  return hasDeadline && (dueDate === today || isVehicleOverdue(vehicle, dueDate, today));
}

/** Sorts ascending: unfinished before ready, sold before stock, then by due date and check-in time. */
export function createUrgencyKey(vehicle: DueFields, dueDate: string): string {
  const statusRank = isVehicleUnfinished(vehicle) ? 0 : 1;
  const saleRank = vehicle.isSold ? 0 : 1;
  return `${statusRank}${saleRank}${dueDate}${vehicle.checkedInAt}${vehicle.id}`;
}
