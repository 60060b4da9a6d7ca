import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useMemberServices } from '@/hooks/useServices';
import { REPORTS_QUERY_KEY } from './useReport';

/** Reloads the visible report on focus and on reconnection, and returns the props for pull to refresh. */
export function useReportRefresh() {
  const { syncEngine } = useMemberServices();
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  const reloadReports = useCallback(
    () => queryClient.invalidateQueries({ queryKey: REPORTS_QUERY_KEY }, { cancelRefetch: false }),
    [queryClient],
  );

  useFocusEffect(
    useCallback(() => {
      void reloadReports();
      return syncEngine.store.subscribe(({ failure }, previous) => {
        if (failure !== previous.failure) void reloadReports();
      });
    }, [reloadReports, syncEngine]),
  );

  function onRefresh(): void {
    setRefreshing(true);
    void reloadReports().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
