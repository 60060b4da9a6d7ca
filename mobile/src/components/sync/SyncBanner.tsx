import { router } from 'expo-router';
import { Banner } from '@/components/ui';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useUnsentWork } from '@/hooks/sync/useUnsentWork';
import { useIsReadOnly } from '@/hooks/useNow';
import { syncStrings } from '@/i18n/sync';

const BANNER_PROPS = { isPinned: true, onPress: () => router.navigate('/settings/sync') };

/** Absent while sync works, so that an ordinary save moves nothing on screen. */
export function SyncBanner() {
  const failure = useSyncStatus((status) => status.failure);
  const { waitingCount, rejectedCount } = useUnsentWork();
  const isReadOnly = useIsReadOnly();

  if (rejectedCount > 0)
    return <Banner {...BANNER_PROPS} tone="danger" message={syncStrings.formatRejectedCount(rejectedCount)} />;
  if (failure === null) return null;
  if (failure === 'storage')
    return (
      <Banner
        {...BANNER_PROPS}
        tone="danger"
        message={syncStrings.failures.storage}
        detail={syncStrings.storageNextStep}
      />
    );
  const idleDetail = isReadOnly ? syncStrings.readOnlyOffline : syncStrings.nothingWaiting;
  const detail = waitingCount > 0 ? syncStrings.formatSavedChanges(waitingCount) : idleDetail;
  return <Banner {...BANNER_PROPS} icon="offline" message={`${syncStrings.failures[failure]}. ${detail}`} />;
}
