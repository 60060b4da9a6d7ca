import { useEffect } from 'react';
import { useInboxActions } from './useInboxActions';
import { useAdapters } from '@/hooks/useServices';

/** Opens the screen of a tapped notification. Mount it once, inside the member's navigator. */
export function useNotificationNavigation(): void {
  const { notifications } = useAdapters();
  const { openTarget } = useInboxActions();
  useEffect(() => notifications.subscribeToTaps(openTarget), [notifications, openTarget]);
}
