import { router } from 'expo-router';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { AppText, Button, ListGroup, ListRow } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { siteStrings } from '@/i18n/dealership';
import { sortByName } from '@/lib/settingNames';

export function SitesScreen() {
  const { sites } = useSettings();
  const isReadOnly = useIsReadOnly();
  const footer = <Button label={siteStrings.add} icon="add" onPress={() => router.navigate('/settings/sites/new')} />;

  return (
    <RoleGate minimumRole="admin">
      <StackScreen title={siteStrings.title} footer={!isReadOnly && footer}>
        <AppText tone="secondary">{siteStrings.introduction}</AppText>
        <ListGroup>
          {sortByName(sites).map((site) => (
            <ListRow
              key={site.id}
              icon="site"
              title={site.name}
              subtitle={site.lat === null ? siteStrings.positionMissing : siteStrings.positionSet}
              onPress={() => router.navigate(`/settings/sites/${site.id}`)}
            />
          ))}
        </ListGroup>
      </StackScreen>
    </RoleGate>
  );
}
