import { router } from 'expo-router';
import { IconButton } from '@/components/ui';
import { useUnreadCount } from '@/hooks/inbox/useInbox';
import { inboxStrings } from '@/i18n/inbox';

export function InboxButton() {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="inbox"
      label={inboxStrings.formatButton(unreadCount)}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
