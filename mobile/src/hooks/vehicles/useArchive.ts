import { MAX_NAME_LENGTH } from '@prepline/domain';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMemberServices } from '@/hooks/useServices';
import { getArchivedVehicle, searchArchive } from '@/services/api/archive';

const SEARCH_DEBOUNCE_MS = 250;
export const ARCHIVE_SEARCH_QUERY_KEY = 'archive-search';

export function useArchiveSearch(searchText: string) {
  const { api } = useMemberServices();
  const search = useDebouncedValue(searchText.slice(0, MAX_NAME_LENGTH), SEARCH_DEBOUNCE_MS);
  return useInfiniteQuery({
    queryKey: [ARCHIVE_SEARCH_QUERY_KEY, search],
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
