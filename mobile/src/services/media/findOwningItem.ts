import type { DamageItem, Vehicle, WorkspaceState } from '@prepline/domain';
import type { QueuedMedia } from '@/types/media';
import type { ReplicaState } from '../sync/openReplica';

/** Searches every vehicle if needed, because "Add to existing vehicle" moves a draft to another one. */
export function findOwningItem(view: WorkspaceState, { vehicleId, itemId }: QueuedMedia): DamageItem | undefined {
  const findItem = (vehicle: Vehicle | undefined) => vehicle?.damageItems.find(({ id }) => id === itemId);
  return findItem(view.vehicles.get(vehicleId)) ?? findItem([...view.vehicles.values()].find(findItem));
}

/** True while the operation that attaches the file, or creates its draft, is unsent or in the "Not sent" list. */
export function isAwaitingDraft({ outbox }: ReplicaState, { id, itemId }: QueuedMedia): boolean {
  return outbox.some(
    ({ operation: { op, path, payload } }) =>
      payload.addedMediaId === id || (op === 'set' && path.endsWith(`/damage-items/${itemId}`)),
  );
}
