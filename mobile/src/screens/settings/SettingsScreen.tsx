import { router } from 'expo-router';
import { StackScreen } from '@/components/shell/StackScreen';
import { TrialBanner } from '@/components/shell/TrialBanner';
import { SignOutRow } from '@/components/sync/SignOutRow';
import { useSyncSummary } from '@/components/sync/SyncSummary';
import { ListGroup, ListRow } from '@/components/ui';
import { useMember, useWorkspace } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';
import { syncStrings } from '@/i18n/sync';

export function SettingsScreen() {
  const member = useMember();
  const workspace = useWorkspace();
  const syncSummary = useSyncSummary();

  return (
    <StackScreen title={shellStrings.settings}>
      <TrialBanner />
      <ListGroup>
        <ListRow icon="account" title={member.displayName} subtitle={member.email ?? undefined} />
        <ListRow icon="site" title={workspace.name} subtitle={commonStrings.roles[member.role]} />
      </ListGroup>
      <ListGroup>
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
