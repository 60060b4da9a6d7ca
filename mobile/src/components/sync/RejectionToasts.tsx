import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useMemberServices } from '@/hooks/useServices';
import { syncStrings } from '@/i18n/sync';
import { showToast } from '@/stores/showToast';

const SYNC_PATH = '/settings/sync';

/** Announces each operation that moves to the "Not sent" list, except over that list, whose buttons it would cover. */
export function RejectionToasts() {
  const { replica } = useMemberServices();
  const isListVisible = usePathname() === SYNC_PATH;

  useEffect(() => {
    if (isListVisible) return;
    return replica.store.subscribe(({ outbox }, previous) => {
      if (outbox === previous.outbox) return;
      const previousEntries = new Set(previous.outbox);
      const rejection = outbox.find((entry) => entry.rejection && !previousEntries.has(entry))?.rejection;
      if (!rejection) return;
      showToast({
        tone: 'danger',
        message: syncStrings.formatRejectionToast(rejection.code),
        actions: [{ label: syncStrings.review, onPress: () => router.navigate(SYNC_PATH) }],
      });
    });
  }, [replica, isListVisible]);

  return null;
}
