import { actions, combineActions, type Action, type DamageItem, type MediaKind, type Vehicle } from '@prepline/domain';
import type { CaptureTarget, QueuedMedia } from '@/types/media';

export interface DamageMedia {
  id: string;
  kind: MediaKind;
  /** Present while the file is on this phone. */
  queuedEntry?: QueuedMedia;
  /** False while the file is only on someone else's phone. */
  isAvailable: boolean;
}

type DraftStatus = 'awaiting_transcription' | 'upload_refused' | 'transcription_failed' | 'ready';

const DAMAGE_SOURCES = { photo: 'photo', audio: 'voice', video: 'video' } as const;
const FIRST_MEDIA_KINDS = { photo: 'photo', manual: 'photo', voice: 'audio', video: 'video' } as const;

export function groupDamageMedia(vehicle: Vehicle, item: DamageItem, queuedEntries: readonly QueuedMedia[]) {
  const media = item.mediaIds.map((id, index): DamageMedia => {
    const queuedEntry = queuedEntries.find((entry) => entry.id === id);
    const record = queuedEntry ?? vehicle.media.find((candidate) => candidate.id === id);
    // Without a record the kind follows from the index: a recording creates its draft, so it comes first.
    const kind = record?.kind ?? (index === 0 ? FIRST_MEDIA_KINDS[item.source] : 'photo');
    return { id, kind, queuedEntry, isAvailable: record !== undefined };
  });
  return {
    photos: media.filter(({ kind }) => kind === 'photo'),
    recording: media.find(({ kind }) => kind !== 'photo'),
  };
}

export function getDraftStatus(draft: DamageItem, recording: DamageMedia | undefined): DraftStatus {
  if (recording?.queuedEntry?.refusalCode) return 'upload_refused';
  if (!recording || draft.aiStatus === 'done' || draft.transcript !== null) return 'ready';
  return draft.aiStatus === 'failed' ? 'transcription_failed' : 'awaiting_transcription';
}

export function createCaptureTarget({ id, registration }: Vehicle, itemId: string): CaptureTarget {
  return { vehicleId: id, itemId, registration };
}

/** Adds a file to the target item, or creates that item as a draft. */
export function attachMedia({ vehicleId, itemId }: CaptureTarget, mediaId: string, kind: MediaKind): Action {
  return (context) => {
    const item = context.state.vehicles.get(vehicleId)?.damageItems.find(({ id }) => id === itemId);
    const action = item
      ? actions.updateDamage(vehicleId, itemId, { addedMediaId: mediaId })
      : actions.reportDamage(vehicleId, itemId, { source: DAMAGE_SOURCES[kind], mediaIds: [mediaId] });
    return action(context);
  };
}

/** Removes a file from those of `items` that hold it. */
export function detachMedia(items: readonly DamageItem[], mediaId: string): Action {
  return combineActions(
    ...items
      .filter((item) => item.mediaIds.includes(mediaId))
      .map((item) => actions.updateDamage(item.vehicleId, item.id, { removedMediaId: mediaId })),
  );
}
