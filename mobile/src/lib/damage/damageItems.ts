import { isJobOpen, isManager, type DamageItem, type Job, type Member, type Vehicle } from '@prepline/domain';
import type { DamageFields } from './damageFields';

export function isDamageDraft(item: DamageItem): boolean {
  return item.confirmedAt === null && item.discardedAt === null;
}

function sortByCreation(items: DamageItem[]): DamageItem[] {
  return items.sort(
    (first, second) => first.createdAt.localeCompare(second.createdAt) || first.id.localeCompare(second.id),
  );
}

/** The drafts that await review. An archived vehicle is read-only, so it has none. */
export function listDamageDrafts(vehicle: Vehicle): DamageItem[] {
  return vehicle.status === 'archived' ? [] : sortByCreation(vehicle.damageItems.filter(isDamageDraft));
}

export function listConfirmedDamage(vehicle: Vehicle): DamageItem[] {
  return sortByCreation(vehicle.damageItems.filter((item) => item.confirmedAt !== null));
}

export function findJobDamage(vehicle: Vehicle, job: Job): DamageItem | undefined {
  return vehicle.damageItems.find((item) => item.id === job.damageItemId);
}

/** A damage job has the id of its item. */
export function findDamageJob(vehicle: Vehicle, item: DamageItem): Job | undefined {
  return vehicle.jobs.find((job) => job.id === item.id);
}

/** Whether the same damage in the same area is already confirmed, with its job still open. */
export function hasOpenRepair(vehicle: Vehicle, { area, damageType }: DamageFields): boolean {
  return vehicle.jobs.filter(isJobOpen).some((job) => {
    const item = findJobDamage(vehicle, job);
    return item?.area === area && item.damageType === damageType;
  });
}

export function canEditDamage(member: Member, item: DamageItem): boolean {
  return isManager(member) || item.createdBy === member.uid;
}

export function getDamagePath(vehicleId: string, itemId: string): string {
  return `/vehicles/${vehicleId}/damage/${itemId}`;
}
