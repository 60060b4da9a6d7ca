import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useNow, useToday } from '@/hooks/useNow';
import { useMemberServices } from '@/hooks/useServices';
import { useSettings, useVehicles, useWorkspace, useWorkspaceState } from '@/hooks/useWorkspaceState';
import { useIndexedVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { getUnreadIds, listInboxItems } from '@/lib/inbox/inboxItems';

function useInboxEvents() {
  const { inbox } = useMemberServices();
  const readIds = useStore(inbox.store, (state) => state.readIds);
  const now = useNow();
  const events = inbox.selectEvents({
    settings: useSettings(),
    timeZone: useWorkspace().timeZone,
    vehicles: useVehicles(),
    entries: useIndexedVehicles(),
    clockEntries: useWorkspaceState((state) => state.clockEntries),
    today: useToday(),
    now,
  });
  const readIdSet = useMemo(() => new Set(readIds), [readIds]);
  const unreadIds = useMemo(() => getUnreadIds(events, readIdSet), [events, readIdSet]);
  return { events, unreadIds, now };
}

export function useUnreadCount(): number {
  return useInboxEvents().unreadIds.size;
}

export function useInbox() {
  const { events, unreadIds, now } = useInboxEvents();
  const settings = useSettings();
  const items = useMemo(() => listInboxItems(events, settings), [events, settings]);
  return { items, unreadIds, now };
}
