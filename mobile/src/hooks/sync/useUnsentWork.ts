import { useMemo } from 'react';
import { useReplicaState } from '@/hooks/useWorkspaceState';
import { groupByAction } from '@/lib/sync/groupByAction';
import { isWaiting } from '@/services/sync/outbox';
import { listRejectedGroups } from '@/services/sync/rejectedGroups';
import { useQueuedMedia } from './useMediaQueue';

/** The outbox and the media queue together. An action counts as one change, and so does a file. */
export function useUnsentWork() {
  const outbox = useReplicaState((state) => state.outbox);
  const waitingActions = useMemo(() => groupByAction(outbox.filter(isWaiting)), [outbox]);
  const rejectedGroups = useMemo(() => listRejectedGroups(outbox), [outbox]);
  const queuedMedia = useQueuedMedia();
  const waitingMedia = queuedMedia.filter((entry) => !entry.refusalCode);
  const refusedMedia = queuedMedia.filter((entry) => entry.refusalCode);
  return {
    waitingActions,
    rejectedGroups,
    waitingMedia,
    refusedMedia,
    waitingCount: waitingActions.length + waitingMedia.length,
    rejectedCount: rejectedGroups.length + refusedMedia.length,
  };
}
