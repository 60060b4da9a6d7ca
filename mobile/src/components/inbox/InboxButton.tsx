import { router } from 'expo-router';
import { IconButton } from '@/components/ui';
import { useInbox } from '@/hooks/inbox/useInbox';
import { inboxStrings } from '@/i18n/inbox';

export function InboxButton() {
  const unreadCount = useInbox().unreadIds.size;
  return (
    <IconButton
      icon="inbox"
      label={inboxStrings.formatButton(unreadCount)}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
