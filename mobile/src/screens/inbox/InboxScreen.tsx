import { InboxCard } from '@/components/inbox/InboxCard';
import { NotificationSwitch } from '@/components/inbox/NotificationSwitch';
import { StackScreen } from '@/components/shell/StackScreen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button, CardList, EmptyState } from '@/components/ui';
import { useInbox } from '@/hooks/inbox/useInbox';
import { useInboxActions } from '@/hooks/inbox/useInboxActions';
import { useIsManager, useWorkspace } from '@/hooks/useWorkspaceState';
import { inboxStrings } from '@/i18n/inbox';
import { formatRecentTime } from '@/lib/time';

export function InboxScreen() {
  const { items, unreadIds, now } = useInbox();
  const { markRead } = useInboxActions();
  const { timeZone } = useWorkspace();
  const emptyMessage = useIsManager() ? inboxStrings.managerEmptyMessage : inboxStrings.processUserEmptyMessage;

  return (
    <StackScreen
      isScrollable={false}
      title={inboxStrings.title}
      header={<SyncBanner />}
      trailing={
        unreadIds.size > 0 && (
          <Button label={inboxStrings.markAllRead} variant="text" onPress={() => markRead([...unreadIds])} />
        )
      }
    >
      <CardList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <InboxCard
            item={item}
            isUnread={unreadIds.has(item.id)}
            timeLabel={formatRecentTime(item.occurredAt, now, timeZone)}
          />
        )}
        header={<NotificationSwitch items={items} />}
        ListEmptyComponent={
          <EmptyState icon="success" tone="success" title={inboxStrings.emptyTitle} message={emptyMessage} />
        }
      />
    </StackScreen>
  );
}
