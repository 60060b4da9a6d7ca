import { SYNC_FAILURE_STYLES } from '@/constants/syncFailureStyles';
import { syncStrings } from '@/i18n/sync';
import { useSyncStatus } from './useSyncStatus';
import { useUnsentWork } from './useUnsentWork';

export function useSyncSummary() {
  const failure = useSyncStatus((status) => status.failure);
  const { waitingCount, rejectedCount } = useUnsentWork();
  if (failure)
    return {
      ...SYNC_FAILURE_STYLES[failure],
      title: syncStrings.failures[failure],
      message: syncStrings.failureDetails[failure],
    } as const;
  if (rejectedCount > 0) return { icon: 'error', tone: 'danger', title: syncStrings.someRejected } as const;
  if (waitingCount > 0) return { icon: 'sync', tone: 'action', title: syncStrings.sending } as const;
  return { icon: 'synced', tone: 'success', title: syncStrings.upToDate, message: syncStrings.upToDateDetail } as const;
}
