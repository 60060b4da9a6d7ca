import { useState } from 'react';
import { useMemberServices } from '@/hooks/useServices';

/** Returns the `refreshing` and `onRefresh` props of a list. */
export function usePullToRefresh() {
  const { syncEngine } = useMemberServices();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void syncEngine.sync().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
