import { router } from 'expo-router';
import { Banner } from '@/components/ui';
import { useOutbox, useSyncStatus } from '@/hooks/useSyncStatus';
import { syncStrings } from '@/i18n/sync';

const openSyncScreen = () => router.navigate('/settings/sync');

/** Absent while sync works, so that an ordinary save moves nothing on screen. */
export function SyncBanner() {
  const failure = useSyncStatus((status) => status.failure);
  const { waitingEntries, rejectedGroups } = useOutbox();

  if (rejectedGroups.length > 0)
    return (
      <Banner tone="danger" message={syncStrings.formatRejectedCount(rejectedGroups.length)} onPress={openSyncScreen} />
    );
  if (failure === null) return null;
  if (failure === 'storage')
    return <Banner tone="danger" message={syncStrings.failures.storage} onPress={openSyncScreen} />;
  const detail =
    waitingEntries.length > 0 ? syncStrings.formatSavedChanges(waitingEntries.length) : syncStrings.nothingWaiting;
  return <Banner icon="offline" message={`${syncStrings.failures[failure]}. ${detail}`} onPress={openSyncScreen} />;
}
