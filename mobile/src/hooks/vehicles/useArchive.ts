import { actions, createOperations, MAX_NAME_LENGTH } from '@prepline/domain';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useAdapters, useMemberServices } from '@/hooks/useServices';
import { useWorkspaceState } from '@/hooks/useWorkspaceState';
import { getArchivedVehicle, searchArchive } from '@/services/api/archive';
import { pushOperations } from '@/services/api/sync';
import type { PushResult } from '@/types/api';

const SEARCH_DEBOUNCE_MS = 250;
const SEARCH_QUERY_KEY = 'archive-search';

export function useArchiveSearch(searchText: string) {
  const { api } = useMemberServices();
  const search = useDebouncedValue(searchText.slice(0, MAX_NAME_LENGTH), SEARCH_DEBOUNCE_MS);
  return useInfiniteQuery({
    queryKey: [SEARCH_QUERY_KEY, search],
    queryFn: ({ pageParam }) => searchArchive(api, search, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.vehicles),
    placeholderData: keepPreviousData,
  });
}

export function useArchivedVehicle(vehicleId: string) {
  const { api } = useMemberServices();
  return useQuery({ queryKey: ['archived-vehicle', vehicleId], queryFn: () => getArchivedVehicle(api, vehicleId) });
}

/** Bypasses the outbox, which can predict operations only on vehicles that are on the phone. Resolves to any rejection. */
export function useRestoreVehicle(vehicleId: string) {
  const { api, clock, identity, syncEngine } = useMemberServices();
  const { createId } = useAdapters();
  const queryClient = useQueryClient();
  const state = useWorkspaceState((view) => view);

  return useMutation({
    async mutationFn(): Promise<PushResult | undefined> {
      const context = { state, uid: identity.uid, now: clock.getNow(), createId };
      const { results } = await pushOperations(api, {
        operations: createOperations(actions.restoreVehicle(vehicleId), context),
      });
      await syncEngine.sync();
      void queryClient.invalidateQueries({ queryKey: [SEARCH_QUERY_KEY] });
      return results.find((result) => result.status !== 200);
    },
  });
}
