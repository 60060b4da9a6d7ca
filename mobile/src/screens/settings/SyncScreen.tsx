import { StackScreen } from '@/components/shell/StackScreen';
import { RejectedGroupCard } from '@/components/sync/RejectedGroupCard';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { Button, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useOutbox } from '@/hooks/useSyncStatus';
import { useWorkspaceState } from '@/hooks/useWorkspaceState';
import { syncStrings } from '@/i18n/sync';
import { describeOperation } from '@/lib/describeOperation';
import { joinDetails } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { formatRegistration } from '@/lib/vehicleText';

const MAX_LISTED_ENTRIES = 50;

export function SyncScreen() {
  const refresh = usePullToRefresh();
  const state = useWorkspaceState((view) => view);
  const { waitingEntries, rejectedGroups } = useOutbox();
  const unlistedCount = waitingEntries.length - MAX_LISTED_ENTRIES;

  return (
    <StackScreen
      title={syncStrings.title}
      footer={
        <Button label={syncStrings.syncNow} icon="sync" isLoading={refresh.refreshing} onPress={refresh.onRefresh} />
      }
    >
      <SyncSummary />
      {rejectedGroups.length > 0 && <SectionHeader title={syncStrings.notSent} />}
      {rejectedGroups.slice(0, MAX_LISTED_ENTRIES).map((group) => (
        <RejectedGroupCard key={group.cause.sequence} group={group} />
      ))}
      <ListGroup title={syncStrings.waiting}>
        {waitingEntries.slice(0, MAX_LISTED_ENTRIES).map(({ sequence, operation, registration }) => (
          <ListRow
            key={sequence}
            title={describeOperation(operation, state)}
            subtitle={joinDetails(
              registration && formatRegistration(registration),
              formatDateTime(operation.createdAt, state.workspace.timeZone),
            )}
          />
        ))}
        {unlistedCount > 0 && <ListRow tone="secondary" title={syncStrings.formatMoreWaiting(unlistedCount)} />}
      </ListGroup>
    </StackScreen>
  );
}
