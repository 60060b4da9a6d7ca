import type { DamageArea, DamageType, Severity } from '../model';
import type { DefaultRepairType } from './defaults';

export type AreaGroup = 'panel' | 'glass' | 'light' | 'wheel' | 'tyre' | 'interior';

export function getAreaGroup(area: DamageArea): AreaGroup {
  if (/seat|dashboard|steering_wheel|carpet|headlining|interior/.test(area)) return 'interior';
  if (/screen|window/.test(area)) return 'glass';
  if (area.endsWith('light')) return 'light';
  if (area.endsWith('wheel')) return 'wheel';
  if (area.endsWith('tyre')) return 'tyre';
  return 'panel';
}

interface SuggestionRule {
  group?: AreaGroup;
  areas?: DamageArea[];
  damageTypes?: DamageType[];
  severity?: Severity;
  repairType: DefaultRepairType;
}

/** The first matching row wins; an omitted column matches anything. */
const SUGGESTION_RULES: SuggestionRule[] = [
  { group: 'tyre', repairType: 'tyre' },
  { damageTypes: ['puncture'], repairType: 'tyre' },
  { damageTypes: ['stain'], repairType: 'deep clean' },
  { group: 'glass', repairType: 'glass repair' },
  { damageTypes: ['broken', 'missing'], repairType: 'part replacement' },
  { areas: ['nearside_mirror', 'offside_mirror'], damageTypes: ['crack'], repairType: 'part replacement' },
  { group: 'light', repairType: 'part replacement' },
  { group: 'wheel', repairType: 'alloy refurb' },
  { group: 'interior', repairType: 'interior repair' },
  { damageTypes: ['dent'], severity: 'major', repairType: 'panel repair' },
  { damageTypes: ['dent'], repairType: 'dent removal' },
  { damageTypes: ['paint_damage', 'worn', 'burn'], repairType: 'repaint' },
  { damageTypes: ['scratch', 'scuff', 'chip', 'kerb_damage'], severity: 'major', repairType: 'repaint' },
  { damageTypes: ['scratch', 'scuff', 'chip', 'kerb_damage'], repairType: 'scratch' },
];

export function suggestRepairType(area: DamageArea, damageType: DamageType, severity: Severity): DefaultRepairType {
  const group = getAreaGroup(area);
  const matchingRule = SUGGESTION_RULES.find(
    (rule) =>
      (rule.group ?? group) === group &&
      (rule.areas?.includes(area) ?? true) &&
      (rule.severity ?? severity) === severity &&
      (rule.damageTypes?.includes(damageType) ?? true),
  );
  return matchingRule?.repairType ?? 'panel repair';
}
