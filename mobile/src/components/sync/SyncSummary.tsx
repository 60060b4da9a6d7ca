import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import { useUnsentWork } from '@/hooks/sync/useUnsentWork';
import { useReplicaState } from '@/hooks/useWorkspaceState';
import { syncStrings } from '@/i18n/sync';
import { formatTimeAgo } from '@/lib/time';

export function useSyncSummary() {
  const failure = useSyncStatus((status) => status.failure);
  const { waitingCount, rejectedCount } = useUnsentWork();
  if (failure)
    return {
      icon: 'offline',
      tone: 'warning',
      title: syncStrings.failures[failure],
      message: syncStrings.failureDetails[failure],
    } as const;
  if (waitingCount > 0) return { icon: 'sync', tone: 'action', title: syncStrings.sending } as const;
  if (rejectedCount > 0) return { icon: 'error', tone: 'danger', title: syncStrings.needsAttention } as const;
  return { icon: 'synced', tone: 'success', title: syncStrings.upToDate } as const;
}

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
