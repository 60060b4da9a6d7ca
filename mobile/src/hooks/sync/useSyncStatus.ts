import { useStore } from 'zustand';
import { useMemberServices } from '@/hooks/useServices';
import type { SyncStatus } from '@/services/sync/createSyncEngine';

export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(useMemberServices().syncEngine.store, select);
}
