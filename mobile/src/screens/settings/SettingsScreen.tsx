import { isAdmin, isManager } from '@prepline/domain';
import { router } from 'expo-router';
import { DealershipLinks, RecordLinks, WorkflowLinks } from '@/components/settings/SettingsLinks';
import { SetupChecklist } from '@/components/settings/SetupChecklist';
import { StackScreen } from '@/components/shell/StackScreen';
import { SignOutRow } from '@/components/sync/SignOutRow';
import { MemberCard } from '@/components/team/MemberCard';
import { Badge, ListGroup, ListRow } from '@/components/ui';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useMember, useWorkspace } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { settingsHomeStrings } from '@/i18n/settingsHome';
import { shellStrings } from '@/i18n/shell';
import { syncStrings } from '@/i18n/sync';

export function SettingsScreen() {
  const member = useMember();
  const workspace = useWorkspace();
  const syncSummary = useSyncSummary();

  return (
    <StackScreen title={shellStrings.settings}>
      <MemberCard member={member} onPress={() => router.navigate('/settings/account')}>
        <Badge tone="action" label={commonStrings.roles[member.role]} />
        <Badge label={workspace.name} />
      </MemberCard>
      <SetupChecklist />
      {isAdmin(member) && <DealershipLinks />}
      {isAdmin(member) && <WorkflowLinks />}
      {isManager(member) && <RecordLinks />}
      <ListGroup title={settingsHomeStrings.deviceGroup}>
        <ListRow
          icon="sync"
          title={syncStrings.title}
          subtitle={syncSummary.title}
          onPress={() => router.navigate('/settings/sync')}
        />
        <SignOutRow />
      </ListGroup>
    </StackScreen>
  );
}
