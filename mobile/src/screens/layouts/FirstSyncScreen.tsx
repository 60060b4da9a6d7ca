import { AppText, Button, EmptyState, Screen, Skeleton } from '@/components/ui';
import { SYNC_FAILURE_STYLES } from '@/constants/syncFailureStyles';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useMemberServices, useServices } from '@/hooks/useServices';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';
import { syncStrings } from '@/i18n/sync';

export function FirstSyncScreen() {
  const { signOut } = useServices();
  const { syncEngine } = useMemberServices();
  const { failure, isSyncing } = useSyncStatus((status) => status);

  return (
    <Screen header={<AppText variant="title">{commonStrings.appName}</AppText>}>
      {failure ? (
        <EmptyState
          isCentred
          {...SYNC_FAILURE_STYLES[failure]}
          title={shellStrings.firstSyncFailedTitle}
          message={shellStrings.firstSyncFailedMessages[failure]}
        >
          <Button label={commonStrings.retry} isLoading={isSyncing} onPress={syncEngine.sync} />
          <Button label={syncStrings.signOut} variant="text" onPress={signOut} />
        </EmptyState>
      ) : (
        <>
          <AppText tone="secondary">{shellStrings.firstSyncProgress}</AppText>
          <Skeleton cardCount={6} />
        </>
      )}
    </Screen>
  );
}
