import {
  actions,
  classifyTranscript,
  combineActions,
  deriveId,
  type Action,
  type DamageItem,
  type Settings,
} from '@prepline/domain';
import { getDamageFields, getDefaultPanelCount, type DamageFields } from './damageFields';
import { compareDamageContent } from './damageItems';

/** The key of the item that was entered with the pickers and is stored in the draft's own fields. */
export const DRAFT_FIELDS_KEY = 'draft';

export interface ReviewItem {
  key: string;
  fields: DamageFields;
  isSeverityAssumed: boolean;
}

/** A reviewer's changes. They apply over the suggestions, so a late or corrected transcript does not undo them. */
export interface ReviewEdits {
  /** By item key; null removes the item. */
  fieldsByKey: Partial<Record<string, DamageFields | null>>;
  addedKeys: string[];
}

export const NO_EDITS: ReviewEdits = { fieldsByKey: {}, addedKeys: [] };

type Finding = Pick<DamageFields, 'area' | 'damageType'>;

function isSameFinding(first: Finding, second: Finding): boolean {
  return first.area === second.area && first.damageType === second.damageType;
}

/** Identifies an item by its content, so that the key does not change when other items come and go. */
function createContentKey(finding: Finding, earlierFindings: readonly Finding[]): string {
  const repeatCount = earlierFindings.filter((other) => isSameFinding(other, finding)).length;
  return `${finding.area}/${finding.damageType}/${repeatCount}`;
}

/** The draft's own item, then those found in its transcript. */
export function listSuggestedItems(draft: DamageItem, settings: Settings): ReviewItem[] {
  const draftFields = getDamageFields(draft);
  const findings = classifyTranscript(draft.transcript ?? '').filter(
    (finding) => !draftFields || !isSameFinding(finding, draftFields),
  );
  const suggestedItems = findings.map(({ isSeverityAssumed, ...finding }, index) => ({
    key: createContentKey(finding, findings.slice(0, index)),
    fields: { ...finding, panelCount: getDefaultPanelCount(settings, finding.repairType, finding.severity) },
    isSeverityAssumed,
  }));
  if (!draftFields) return suggestedItems;
  return [{ key: DRAFT_FIELDS_KEY, fields: draftFields, isSeverityAssumed: false }, ...suggestedItems];
}

/** The edited items, in the order in which they are numbered once confirmed. */
export function applyReviewEdits(
  suggestedItems: readonly ReviewItem[],
  { fieldsByKey, addedKeys }: ReviewEdits,
): ReviewItem[] {
  function listEditedItem(key: string): ReviewItem[] {
    const fields = fieldsByKey[key];
    return fields ? [{ key, fields, isSeverityAssumed: false }] : [];
  }
  return [
    ...suggestedItems.flatMap((item) => (item.key in fieldsByKey ? listEditedItem(item.key) : [item])),
    ...addedKeys.flatMap(listEditedItem),
  ].sort((first, second) => compareDamageContent(first.fields, second.fields));
}

/**
 * The draft becomes the first item, and the others share its media and transcript. Their ids derive from the draft's,
 * so two phones that confirm the same draft create the same jobs.
 */
export function planConfirmation(
  draft: DamageItem,
  fieldsList: readonly DamageFields[],
): { jobIds: string[]; action: Action } {
  const { vehicleId, source, transcript, mediaIds } = draft;
  const steps = fieldsList.map((fields, index) => {
    const confirmedFields = { ...fields, isConfirmed: true };
    if (index === 0) return { id: draft.id, action: actions.updateDamage(vehicleId, draft.id, confirmedFields) };
    const id = deriveId(draft.id, createContentKey(fields, fieldsList.slice(0, index)));
    return { id, action: actions.reportDamage(vehicleId, id, { ...confirmedFields, source, transcript, mediaIds }) };
  });
  return { jobIds: steps.map(({ id }) => id), action: combineActions(...steps.map(({ action }) => action)) };
}
