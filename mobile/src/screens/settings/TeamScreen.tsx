import { router } from 'expo-router';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { TeamList } from '@/components/team/TeamList';
import { Button } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { teamStrings } from '@/i18n/team';

export function TeamScreen() {
  const isReadOnly = useIsReadOnly();
  const footer = (
    <Button label={teamStrings.invite} icon="invite" onPress={() => router.navigate('/settings/team/invite')} />
  );

  return (
    <RoleGate minimumRole="admin">
      <StackScreen isScrollable={false} title={teamStrings.title} footer={!isReadOnly && footer}>
        <TeamList />
      </StackScreen>
    </RoleGate>
  );
}
