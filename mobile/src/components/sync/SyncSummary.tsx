import { AppText, Card, EmptyState } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUnsentWork } from '@/hooks/useUnsentWork';
import { useReplicaState } from '@/hooks/useWorkspaceState';
import { syncStrings } from '@/i18n/sync';
import { formatTimeAgo } from '@/lib/time';

export function useSyncSummary() {
  const failure = useSyncStatus((status) => status.failure);
  const { waitingCount, rejectedCount } = useUnsentWork();
  if (failure)
    return {
      icon: 'offline',
      tone: 'warning',
      title: syncStrings.failures[failure],
      message: syncStrings.failureDetails[failure],
    } as const;
  if (waitingCount > 0) return { icon: 'sync', tone: 'action', title: syncStrings.sending } as const;
  if (rejectedCount > 0) return { icon: 'error', tone: 'danger', title: syncStrings.needsAttention } as const;
  return { icon: 'synced', tone: 'success', title: syncStrings.upToDate } as const;
}

export function SyncSummary() {
  const now = useNow();
  const syncedAt = useReplicaState((state) => state.confirmed?.checkpoint.syncedAt);
  return (
    <Card>
      <EmptyState {...useSyncSummary()}>
        {syncedAt && (
          <AppText variant="caption" tone="secondary" isCentred>
            {syncStrings.formatLastSync(formatTimeAgo(syncedAt, now))}
          </AppText>
        )}
      </EmptyState>
    </Card>
  );
}
