import { isAdmin, isManager } from '@prepline/domain';
import { router } from 'expo-router';
import { DealershipGroup, DeviceGroup, RecordsGroup, WorkflowGroup } from '@/components/settings/SettingsGroups';
import { SetupChecklist } from '@/components/settings/SetupChecklist';
import { StackScreen } from '@/components/shell/StackScreen';
import { MemberCard } from '@/components/team/MemberCard';
import { Badge } from '@/components/ui';
import { useMember, useWorkspace } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';

export function SettingsScreen() {
  const member = useMember();
  const workspace = useWorkspace();

  return (
    <StackScreen title={shellStrings.settings}>
      <MemberCard member={member} onPress={() => router.navigate('/settings/account')}>
        <Badge tone="action" label={commonStrings.roles[member.role]} />
        <Badge label={workspace.name} />
      </MemberCard>
      <SetupChecklist />
      {isAdmin(member) && <DealershipGroup />}
      {isAdmin(member) && <WorkflowGroup />}
      {isManager(member) && <RecordsGroup />}
      <DeviceGroup />
    </StackScreen>
  );
}
