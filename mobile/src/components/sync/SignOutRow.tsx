import { ConfirmSheet, IconTile, ListRow } from '@/components/ui';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useUnsentWork } from '@/hooks/sync/useUnsentWork';
import { useServices } from '@/hooks/useServices';
import { syncStrings } from '@/i18n/sync';
import { openSheet } from '@/stores/sheetStore';

export function SignOutRow() {
  const { signOut } = useServices();
  const { waitingCount, rejectedCount } = useUnsentWork();
  const unsentCount = waitingCount + rejectedCount;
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

  return (
    <ListRow
      leading={<IconTile icon="signOut" tone="danger" />}
      tone="danger"
      title={syncStrings.signOut}
      trailing={null}
      onPress={handlePress}
    />
  );
}
