import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { Banner, ListGroup, SwitchRow } from '@/components/ui';
import { useActiveEffect } from '@/hooks/useActiveEffect';
import { useInboxActions } from '@/hooks/inbox/useInboxActions';
import { useAdapters, useMemberServices } from '@/hooks/useServices';
import { inboxStrings } from '@/i18n/inbox';
import type { InboxItem } from '@/lib/inbox/types';

export function NotificationSwitch({ items }: { items: readonly InboxItem[] }) {
  const { notifications, openSystemSettings } = useAdapters();
  const { areNotificationsEnabled } = useStore(useMemberServices().inbox.store);
  const { setNotificationsEnabled } = useInboxActions();
  const [hasPermission, setHasPermission] = useState(true);
  useActiveEffect(useCallback(() => void notifications.hasPermission().then(setHasPermission), [notifications]));

  async function switchNotifications(isOn: boolean): Promise<void> {
    if (isOn) setHasPermission(await notifications.requestPermission());
    setNotificationsEnabled(
      isOn,
      items.map((item) => item.id),
    );
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={inboxStrings.notify}
          subtitle={inboxStrings.notifyDescription}
          isOn={areNotificationsEnabled}
          onChange={switchNotifications}
        />
      </ListGroup>
      {areNotificationsEnabled && !hasPermission && (
        <Banner
          tone="warning"
          icon="inboxOff"
          message={inboxStrings.notifyDenied}
          detail={inboxStrings.notifyDeniedDetail}
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
