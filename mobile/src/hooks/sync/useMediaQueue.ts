import type { DamageItem, Vehicle } from '@prepline/domain';
import { useStore } from 'zustand';
import { useIsReadOnly } from '@/hooks/useNow';
import { useMemberServices } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember } from '@/hooks/useWorkspaceState';
import { canEditDamage } from '@/lib/damage/damageItems';
import { detachMedia, groupDamageMedia } from '@/lib/damage/damageMedia';
import { showStorageFailure } from '@/stores/showStorageFailure';

export function useQueuedMedia() {
  return useStore(useMemberServices().mediaQueue.store, (state) => state.entries);
}

/** From 0 to 1, or undefined unless the file is being sent now. */
export function useUploadProgress(mediaId: string): number | undefined {
  return useStore(useMemberServices().mediaUploader.progressStore, (fractions) => fractions[mediaId]);
}

export function useDamageMedia(vehicle: Vehicle, item: DamageItem) {
  return groupDamageMedia(vehicle, item, useQueuedMedia());
}

/** Returns a function that takes a file off `items`, and deletes a queued copy that no other item uses. */
export function useRemoveMedia(vehicle: Vehicle | undefined) {
  const { mediaQueue } = useMemberServices();
  const member = useMember();
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();
  const allItems = vehicle?.damageItems ?? [];

  return async function removeMedia(mediaId: string, items: readonly DamageItem[] = allItems): Promise<void> {
    const editableItems = isReadOnly ? [] : items.filter((item) => canEditDamage(member, item));
    const isShared = allItems.some(
      (other) => other.mediaIds.includes(mediaId) && !items.some(({ id }) => id === other.id),
    );
    if ((await submitAction(detachMedia(editableItems, mediaId))) && !isShared)
      await mediaQueue.remove([mediaId]).catch(showStorageFailure);
  };
}
