import { useQueuedMedia } from './useMediaQueue';
import { useOutbox } from './useSyncStatus';

/** The outbox and the media queue together. A file counts as one change. */
export function useUnsentWork() {
  const { waitingEntries, rejectedGroups } = useOutbox();
  const queuedMedia = useQueuedMedia();
  const waitingMedia = queuedMedia.filter((entry) => !entry.refusalCode);
  const refusedMedia = queuedMedia.filter((entry) => entry.refusalCode);
  return {
    waitingEntries,
    rejectedGroups,
    waitingMedia,
    refusedMedia,
    waitingCount: waitingEntries.length + waitingMedia.length,
    rejectedCount: rejectedGroups.length + refusedMedia.length,
  };
}
