import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getInbox } from '@/services/inbox/getInbox';
import { useNow, useToday } from '@/hooks/useNow';
import { useMemberServices } from '@/hooks/useServices';
import { useIndexedVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { useSettings, useWorkspace, useWorkspaceState } from '@/hooks/useWorkspaceState';

export function useInbox() {
  const inbox = getInbox(useMemberServices());
  const { readIds, isLoaded } = useStore(inbox.store);
  const now = useNow();
  const items = inbox.selectItems({
    settings: useSettings(),
    timeZone: useWorkspace().timeZone,
    entries: useIndexedVehicles(),
    clockEntries: useWorkspaceState((state) => state.clockEntries),
    today: useToday(),
    now,
  });
  const readIdSet = useMemo(() => new Set(readIds), [readIds]);
  const unreadIds = useMemo(
    () => new Set(isLoaded ? items.map((item) => item.id).filter((id) => !readIdSet.has(id)) : []),
    [items, readIdSet, isLoaded],
  );
  return { items, unreadIds, now };
}
