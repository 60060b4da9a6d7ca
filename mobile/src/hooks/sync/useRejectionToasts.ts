import { router } from 'expo-router';
import { useEffect } from 'react';
import { syncStrings } from '@/i18n/sync';
import { showToast } from '@/stores/showToast';
import { useMemberServices } from '@/hooks/useServices';

/** Announces each operation that moves to the "Not sent" list. */
export function useRejectionToasts(): void {
  const { replica } = useMemberServices();

  useEffect(
    () =>
      replica.store.subscribe((state, previous) => {
        const previousEntries = new Set(previous.outbox);
        const rejection = state.outbox.find((entry) => entry.rejection && !previousEntries.has(entry))?.rejection;
        if (!rejection) return;
        const reviewAction = { label: syncStrings.review, onPress: () => router.navigate('/settings/sync') };
        showToast({
          tone: 'danger',
          message: syncStrings.formatRejectionToast(rejection.code),
          actions: [reviewAction],
        });
      }),
    [replica],
  );
}
