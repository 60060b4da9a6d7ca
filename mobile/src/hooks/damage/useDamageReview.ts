import { actions, type DamageItem } from '@prepline/domain';
import { useEffect, useMemo, useState } from 'react';
import { useAdapters, useMemberServices } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import type { DamageFields } from '@/lib/damage/damageFields';
import {
  applyReviewEdits,
  listSuggestedItems,
  NO_EDITS,
  planConfirmation,
  type ReviewEdits,
} from '@/lib/damage/damageReview';
import { showStorageFailure } from '@/stores/showStorageFailure';

export type DamageReview = ReturnType<typeof useDamageReview>;

/** A manager's edits are stored on the phone as they are made, so they survive leaving the screen or the app. */
export function useDamageReview(draft: DamageItem) {
  const { createId } = useAdapters();
  const { storage, mediaQueue } = useMemberServices();
  const settings = useSettings();
  const isManager = useIsManager();
  const submitAction = useSubmitAction();
  const storageKey = `damage-reviews/${draft.id}`;
  const [edits, setEdits] = useState(NO_EDITS);
  const suggestedItems = useMemo(() => listSuggestedItems(draft, settings), [draft, settings]);
  const items = applyReviewEdits(suggestedItems, edits);

  useEffect(() => {
    void storage.cache.read<ReviewEdits>(storageKey).then((storedEdits) => storedEdits && setEdits(storedEdits));
  }, [storage, storageKey]);

  function storeFields(key: string, fields: DamageFields | null, addedKeys = edits.addedKeys): void {
    const nextEdits = { fieldsByKey: { ...edits.fieldsByKey, [key]: fields }, addedKeys };
    setEdits(nextEdits);
    storage.cache.write([[storageKey, nextEdits]]).catch(showStorageFailure);
  }

  /** Without `key`, adds an item. A process user's one item goes into the draft, where a manager will find it. */
  function saveItem(fields: DamageFields, key?: string): void {
    if (!isManager) return void submitAction(actions.updateDamage(draft.vehicleId, draft.id, fields));
    if (key !== undefined) return storeFields(key, fields);
    const addedKey = createId();
    storeFields(addedKey, fields, [...edits.addedKeys, addedKey]);
  }

  /** Returns the ids of the jobs at once, because the view shows them before they are stored. */
  function confirmItems(): string[] {
    const { jobIds, action } = planConfirmation(
      draft,
      items.map(({ fields }) => fields),
    );
    void submitAction(action).then((isSaved) => (isSaved ? storage.cache.remove([storageKey]) : undefined));
    return jobIds;
  }

  async function discardDraft(): Promise<void> {
    if (await submitAction(actions.discardDamageDraft(draft.vehicleId, draft.id)))
      await Promise.all([mediaQueue.remove(draft.mediaIds), storage.cache.remove([storageKey])]).catch(
        showStorageFailure,
      );
  }

  return {
    items,
    hasSuggestions: suggestedItems.length > 0,
    saveItem,
    removeItem: (key: string) => storeFields(key, null),
    confirmItems,
    discardDraft,
  };
}
