import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { SyncStatus } from '@/services/sync/createSyncEngine';
import { isWaiting } from '@/services/sync/outbox';
import { listRejectedGroups } from '@/services/sync/rejectedGroups';
import { useMemberServices } from '@/hooks/useServices';
import { useReplicaState } from '@/hooks/useWorkspaceState';

export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(useMemberServices().syncEngine.store, select);
}

export function useOutbox() {
  const outbox = useReplicaState((state) => state.outbox);
  return useMemo(
    () => ({ waitingEntries: outbox.filter(isWaiting), rejectedGroups: listRejectedGroups(outbox) }),
    [outbox],
  );
}
