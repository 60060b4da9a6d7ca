import { router } from 'expo-router';
import { DeletionForm } from '@/components/account/DeletionForm';
import { StackScreen } from '@/components/shell/StackScreen';
import { Button, EmptyState, ListRow } from '@/components/ui';
import { useAccount } from '@/hooks/account/useAccount';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { accountStrings } from '@/i18n/account';
import { isLastAdmin } from '@/lib/settings/team';

function LastAdminNotice() {
  return (
    <StackScreen title={accountStrings.deleteAccount}>
      <EmptyState isCentred icon="team" title={accountStrings.lastAdminTitle} message={accountStrings.lastAdminMessage}>
        <Button label={accountStrings.chooseAdmin} onPress={() => router.navigate('/settings/team')} />
        <Button
          label={accountStrings.deleteWorkspace}
          variant="dangerText"
          onPress={() => router.navigate('/settings/delete-workspace')}
        />
      </EmptyState>
    </StackScreen>
  );
}

export function DeleteAccountScreen() {
  const { uid } = useMember();
  const { members } = useSettings();
  const { deleteAccount } = useAccount();
  if (isLastAdmin(members, uid)) return <LastAdminNotice />;

  return (
    <DeletionForm
      title={accountStrings.deleteAccount}
      confirmLabel={accountStrings.confirmAccountDeletion}
      onConfirm={deleteAccount}
    >
      <ListRow icon="account" title={accountStrings.loginErased} subtitle={accountStrings.loginErasedDetail} />
      <ListRow icon="jobs" title={accountStrings.historyRetained} subtitle={accountStrings.historyRetainedDetail} />
    </DeletionForm>
  );
}
