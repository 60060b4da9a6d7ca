import { StackScreen } from '@/components/shell/StackScreen';
import { QueuedMediaRow } from '@/components/sync/QueuedMediaRow';
import { RefusedMediaCard } from '@/components/sync/RefusedMediaCard';
import { RejectedGroupCard } from '@/components/sync/RejectedGroupCard';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { UnsentActionRow } from '@/components/sync/UnsentActionRow';
import { Button, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { useUnsentWork } from '@/hooks/sync/useUnsentWork';
import { useMemberServices } from '@/hooks/useServices';
import { mediaStrings } from '@/i18n/media';
import { syncStrings } from '@/i18n/sync';

const MAX_LISTED_ENTRIES = 50;

function renderUnlistedRow(entryCount: number) {
  const unlistedCount = entryCount - MAX_LISTED_ENTRIES;
  return unlistedCount > 0 && <ListRow tone="secondary" title={syncStrings.formatMoreWaiting(unlistedCount)} />;
}

export function SyncScreen() {
  const { mediaUploader } = useMemberServices();
  const refresh = usePullToRefresh();
  const { waitingActions, rejectedGroups, waitingMedia, refusedMedia, rejectedCount } = useUnsentWork();

  function syncNow(): void {
    refresh.onRefresh();
    void mediaUploader.uploadAll();
  }

  return (
    <StackScreen
      title={syncStrings.title}
      footer={<Button label={syncStrings.syncNow} icon="sync" isLoading={refresh.refreshing} onPress={syncNow} />}
    >
      <SyncSummary />
      {rejectedCount > 0 && <SectionHeader title={syncStrings.notSent} />}
      {rejectedGroups.slice(0, MAX_LISTED_ENTRIES).map((group) => (
        <RejectedGroupCard key={group.cause.sequence} group={group} />
      ))}
      {refusedMedia.slice(0, MAX_LISTED_ENTRIES).map((entry) => (
        <RefusedMediaCard key={entry.id} entry={entry} />
      ))}
      <ListGroup title={mediaStrings.queueTitle}>
        {waitingMedia.slice(0, MAX_LISTED_ENTRIES).map((entry) => (
          <QueuedMediaRow key={entry.id} entry={entry} />
        ))}
        {renderUnlistedRow(waitingMedia.length)}
      </ListGroup>
      <ListGroup title={syncStrings.waiting}>
        {waitingActions.slice(0, MAX_LISTED_ENTRIES).map((action) => (
          <UnsentActionRow key={action.operations[0]?.id} action={action} />
        ))}
        {renderUnlistedRow(waitingActions.length)}
      </ListGroup>
    </StackScreen>
  );
}
