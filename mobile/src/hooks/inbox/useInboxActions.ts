import { router } from 'expo-router';
import { useMemo } from 'react';
import type { NotificationTarget } from '@/device/notifications/types';
import { showStorageFailure } from '@/stores/showStorageFailure';
import { useMemberServices } from '@/hooks/useServices';

const TAB_PATHS = ['/approvals', '/clock'];

export function useInboxActions() {
  const { inbox } = useMemberServices();
  return useMemo(() => {
    const markRead = (ids: readonly string[]) => void inbox.markRead(ids).catch(showStorageFailure);
    return {
      markRead,
      openTarget({ path, itemId }: NotificationTarget): void {
        if (itemId !== undefined) markRead([itemId]);
        // Navigating to a tab from a pushed screen would stack a second set of tabs.
        if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
        else router.navigate(path);
      },
      /** The items in `currentIds` are on the screen already, so they are never notified. */
      setNotificationsEnabled(areNotificationsEnabled: boolean, currentIds: readonly string[]): void {
        Promise.all([inbox.setNotificationsEnabled(areNotificationsEnabled), inbox.markNotified(currentIds)]).catch(
          showStorageFailure,
        );
      },
    };
  }, [inbox]);
}
