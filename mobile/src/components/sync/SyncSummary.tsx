import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { useReplicaState } from '@/hooks/useWorkspaceState';
import { syncStrings } from '@/i18n/sync';
import { formatTimeAgo } from '@/lib/time';

export function SyncSummary() {
  const now = useNow();
  const syncedAt = useReplicaState((state) => state.confirmed?.checkpoint.syncedAt);
  const { icon, tone, title, message } = useSyncSummary();
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <Card>
      <Row gap="md">
        <View style={[styles.iconTile, { backgroundColor }]}>
          <Icon name={icon} size={28} tone={tone} />
        </View>
        <Column gap="none" isFlexible>
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
          {syncedAt && (
            <AppText variant="caption" tone="secondary">
              {syncStrings.formatLastSync(formatTimeAgo(syncedAt, now))}
            </AppText>
          )}
        </Column>
      </Row>
      {message && <AppText tone="secondary">{message}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({ iconTile: { padding: SPACING.md, borderRadius: RADIUS.card } });
