import {
  compareStrings,
  damageAreaSchema,
  isJobOpen,
  isManager,
  type DamageItem,
  type Job,
  type Member,
  type Vehicle,
} from '@prepline/domain';
import type { DamageFields } from './damageFields';

export function isDamageDraft(item: DamageItem): boolean {
  return item.confirmedAt === null && item.discardedAt === null;
}

type DamageContent = Pick<DamageItem, 'area' | 'damageType' | 'severity'>;

function getAreaIndex({ area }: DamageContent): number {
  return area === null ? -1 : damageAreaSchema.options.indexOf(area);
}

/** Orders the items of one report. It uses only their content, so the order is the same before and after confirmation. */
export function compareDamageContent(first: DamageContent, second: DamageContent): number {
  return (
    getAreaIndex(first) - getAreaIndex(second) ||
    compareStrings(`${first.damageType} ${first.severity}`, `${second.damageType} ${second.severity}`)
  );
}

/** The drafts that await review, oldest first. An archived vehicle is read-only, so it has none. */
export function listDamageDrafts(vehicle: Vehicle): DamageItem[] {
  if (vehicle.status === 'archived') return [];
  return vehicle.damageItems
    .filter(isDamageDraft)
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id));
}

/** In order of confirmation, so that a new item does not renumber the earlier ones. */
export function listConfirmedDamage(vehicle: Vehicle): DamageItem[] {
  return vehicle.damageItems
    .filter((item) => item.confirmedAt !== null)
    .sort(
      (first, second) =>
        compareStrings(first.confirmedAt ?? '', second.confirmedAt ?? '') ||
        compareDamageContent(first, second) ||
        compareStrings(first.id, second.id),
    );
}

/** The number, from 1, that identifies a confirmed item on every screen and in the preparation record. */
export function getDamageNumber(vehicle: Vehicle, item: DamageItem): number {
  return listConfirmedDamage(vehicle).findIndex(({ id }) => id === item.id) + 1;
}

export function countDamageItems(vehicle: Vehicle): number {
  return listConfirmedDamage(vehicle).length + listDamageDrafts(vehicle).length;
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
