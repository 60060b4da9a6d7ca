import { isAdmin } from '@prepline/domain';
import { router } from 'expo-router';
import { ChangeNameSheet } from '@/components/account/ChangeNameSheet';
import { StackScreen } from '@/components/shell/StackScreen';
import { AccessDetails } from '@/components/team/AccessDetails';
import { MemberCard } from '@/components/team/MemberCard';
import { ListGroup, ListRow } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useMember } from '@/hooks/useWorkspaceState';
import { accountStrings } from '@/i18n/account';
import { openSheet } from '@/stores/sheetStore';

export function AccountScreen() {
  const member = useMember();
  const isReadOnly = useIsReadOnly();

  return (
    <StackScreen title={accountStrings.title}>
      <MemberCard member={member} />
      <AccessDetails access={member} />
      <ListGroup>
        {!isReadOnly && (
          <ListRow icon="edit" title={accountStrings.changeName} onPress={() => openSheet(<ChangeNameSheet />)} />
        )}
        <ListRow
          icon="password"
          title={accountStrings.changePassword}
          onPress={() => router.navigate('/settings/password')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="delete"
          tone="danger"
          title={accountStrings.deleteAccount}
          onPress={() => router.navigate('/settings/delete-account')}
        />
        {isAdmin(member) && (
          <ListRow
            icon="site"
            tone="danger"
            title={accountStrings.deleteWorkspace}
            onPress={() => router.navigate('/settings/delete-workspace')}
          />
        )}
      </ListGroup>
    </StackScreen>
  );
}
