import { router } from 'expo-router';
import { useMemo } from 'react';
import type { NotificationTarget } from '@/device/notifications/types';
import { describeErrorCode } from '@/i18n/errors';
import { getInbox } from '@/services/inbox/getInbox';
import { showToast } from '@/stores/showToast';
import { useMemberServices } from './useServices';

const TAB_PATHS = ['/approvals', '/clock'];

function reportWriteFailure(): void {
  showToast({ tone: 'danger', message: describeErrorCode('storage_failed') });
}

export function useInboxActions() {
  const inbox = getInbox(useMemberServices());
  return useMemo(() => {
    const markRead = (ids: readonly string[]) => void inbox.markRead(ids).catch(reportWriteFailure);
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
          reportWriteFailure,
        );
      },
    };
  }, [inbox]);
}
