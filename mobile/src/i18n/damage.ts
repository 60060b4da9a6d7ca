import type { DamageArea, DamageType, Severity } from '@prepline/domain';
import { capitaliseFirst } from '@/lib/text';

/** Areas, damage types and severities are named in the trade's own words, so a label is the value with spaces. */
function formatEnumLabel(value: string): string {
  return capitaliseFirst(value.replaceAll('_', ' '));
}

export const getAreaLabel: (area: DamageArea) => string = formatEnumLabel;
export const getDamageTypeLabel: (damageType: DamageType) => string = formatEnumLabel;
export const getSeverityLabel: (severity: Severity) => string = formatEnumLabel;
