import { ConfirmSheet, ListRow } from '@/components/ui';
import { useQueuedMedia } from '@/hooks/sync/useMediaQueue';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useReplicaState } from '@/hooks/useWorkspaceState';
import { syncStrings } from '@/i18n/sync';
import { openSheet } from '@/stores/sheetStore';

export function SignOutRow() {
  const { signOut } = useServices();
  const unsentCount = useReplicaState((state) => state.outbox.length) + useQueuedMedia().length;
  const isOffline = useSyncStatus((status) => status.failure === 'offline');

  function confirmSignOut(title: string, message: string): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={title}
        message={message}
        confirmLabel={syncStrings.signOutAnyway}
        onConfirm={signOut}
      />,
    );
  }

  function handlePress(): void {
    if (unsentCount > 0) confirmSignOut(syncStrings.signOutTitle, syncStrings.formatSignOutWarning(unsentCount));
    else if (isOffline) confirmSignOut(syncStrings.offlineSignOutTitle, syncStrings.offlineSignOutWarning);
    else void signOut();
  }

  return <ListRow icon="signOut" tone="danger" title={syncStrings.signOut} trailing={null} onPress={handlePress} />;
}
