import { router } from 'expo-router';
import { DeletionForm } from '@/components/account/DeletionForm';
import { RoleGate } from '@/components/shell/RoleGate';
import { ListRow } from '@/components/ui';
import { useAccount } from '@/hooks/account/useAccount';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { accountStrings } from '@/i18n/account';
import { listAccountHolders } from '@/lib/settings/team';

export function DeleteWorkspaceScreen() {
  const { name } = useWorkspace();
  const accountCount = listAccountHolders(useSettings().members).length;
  const { deleteWorkspace } = useAccount();

  return (
    <RoleGate minimumRole="admin">
      <DeletionForm
        title={accountStrings.deleteWorkspace}
        confirmLabel={accountStrings.confirmWorkspaceDeletion}
        onConfirm={deleteWorkspace}
      >
        <ListRow
          icon="site"
          title={accountStrings.formatRecordsErased(name)}
          subtitle={accountStrings.recordsErasedDetail}
        />
        <ListRow
          icon="team"
          title={accountStrings.formatAccountsErased(accountCount)}
          subtitle={accountStrings.accountsErasedDetail}
        />
        <ListRow icon="share" title={accountStrings.exportFirst} onPress={() => router.navigate('/settings/export')} />
      </DeletionForm>
    </RoleGate>
  );
}
