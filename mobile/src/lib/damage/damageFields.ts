import {
  calculateRepairEstimate,
  classifiedDamageSchema,
  findPriceEntry,
  nameSchema,
  panelCountSchema,
  routeRepair,
  type DamageItem,
  type Job,
  type Settings,
  type Severity,
} from '@prepline/domain';
import type { z } from 'zod';
import { damageStrings, getDamageTypeLabel } from '@/i18n/damage';
import { capitaliseFirst, joinDetails } from '@/lib/text';

/** Everything that confirming an item requires. */
export const damageFieldsSchema = classifiedDamageSchema
  .pick({ area: true, damageType: true, severity: true })
  .extend({ repairType: nameSchema, panelCount: panelCountSchema });

export type DamageFields = z.infer<typeof damageFieldsSchema>;
export type RepairQuote = Pick<Job, 'estimatePence' | 'isPriceMissing' | 'processId' | 'needsRoutingReview'>;

/** Undefined for a draft that has only a note or media. */
export function getDamageFields(item: DamageItem): DamageFields | undefined {
  return item.area === null ? undefined : damageFieldsSchema.safeParse(item).data;
}

export function getDefaultPanelCount(settings: Settings, repairType: string, severity: Severity): number {
  return findPriceEntry(settings, repairType, severity)?.panelCount ?? 1;
}

/** The price and process that the job will have if the item is confirmed now. */
export function quoteRepair(settings: Settings, { repairType, severity, panelCount }: DamageFields): RepairQuote {
  const { process, needsRoutingReview } = routeRepair(settings, repairType);
  const estimate = calculateRepairEstimate(findPriceEntry(settings, repairType, severity), panelCount);
  return { ...estimate, processId: process.id, needsRoutingReview };
}

/** "Scratch · Repaint · 2 panels". Omits a repair named like its damage, and a `panelCount` of 1, which also stands for a wheel. */
export function describeDamage({ damageType, repairType, panelCount }: DamageFields): string {
  const labels = new Set([getDamageTypeLabel(damageType), capitaliseFirst(repairType)]);
  return joinDetails(...labels, panelCount > 1 && damageStrings.formatPanelCount(panelCount));
}
