import type { ClassifiedDamage, DamageArea } from '../model';
import { getAreaGroup, suggestRepairType } from '../rules';
import { disambiguateTokens } from './disambiguateTokens';
import { findAreaMentions } from './findAreaMentions';
import { findDefectMentions, type DefectMention } from './findDefectMentions';
import { splitClauses, type Mention } from './splitClauses';
import { tokenizeText } from './tokenizeText';

const ASSUMED_SEVERITY = 'moderate';

function classifyDefect(area: DamageArea, mention: DefectMention): ClassifiedDamage[] {
  const damageType = mention.defect.typeByGroup?.[getAreaGroup(area)] ?? mention.defect.damageType;
  if (damageType === null) return [];
  const severity = mention.severity ?? ASSUMED_SEVERITY;
  const repairType = suggestRepairType(area, damageType, severity);
  return [{ area, damageType, severity, repairType, isSeverityAssumed: mention.severity === undefined }];
}

function classifyClause(clause: Mention[]): ClassifiedDamage[] {
  const areas = clause.flatMap((mention) => (mention.kind === 'area' ? mention.areas : []));
  const defects = clause.filter((mention) => mention.kind === 'defect').filter((mention) => !mention.isNegated);
  const specificDefects = defects.filter(({ defect }) => !defect.isGeneric);
  return areas.flatMap((area) => {
    const items = specificDefects.flatMap((mention) => classifyDefect(area, mention));
    return items.length > 0 ? items : defects.flatMap((mention) => classifyDefect(area, mention));
  });
}

/** Lists the damage that a note describes, in order, with one item for each area and damage type. */
export function classifyTranscript(text: string): ClassifiedDamage[] {
  const tokens = disambiguateTokens(tokenizeText(text));
  const mentions = [...findAreaMentions(tokens), ...findDefectMentions(tokens)];
  mentions.sort((left, right) => left.startIndex - right.startIndex);

  const itemsByKey = new Map<string, ClassifiedDamage>();
  for (const item of splitClauses(tokens, mentions).flatMap(classifyClause)) {
    const key = `${item.area}/${item.damageType}`;
    if (itemsByKey.get(key)?.isSeverityAssumed ?? true) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
