import { AppText, Card, Column, IconTile, Row } from '@/components/ui';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useNow } from '@/hooks/useNow';
import { useReplicaState } from '@/hooks/useWorkspaceState';
import { syncStrings } from '@/i18n/sync';
import { formatTimeAgo } from '@/lib/time';

export function SyncSummary() {
  const now = useNow();
  const syncedAt = useReplicaState((state) => state.confirmed?.checkpoint.syncedAt);
  const { icon, tone, title, message } = useSyncSummary();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size="medium" />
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
