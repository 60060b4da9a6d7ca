import type { ActivityEvent, Vehicle } from '@prepline/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useMemberServices } from '@/hooks/useServices';
import { fetchActivityPage } from '@/services/api/activity';

/** The vehicle's history, newest first: the synced events, then any earlier pages fetched online. */
export function useVehicleActivity({ id, activityEvents }: Vehicle) {
  const { api } = useMemberServices();
  // The synced events when paging began. New events displace them from the vehicle, which would leave a gap.
  const [retainedEvents, setRetainedEvents] = useState<readonly ActivityEvent[]>([]);
  const firstCursor = retainedEvents[0]?.sequence;

  const { data, error, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['activity', id, firstCursor],
    queryFn: ({ pageParam }) => fetchActivityPage(api, id, pageParam),
    initialPageParam: firstCursor ?? 1,
    getNextPageParam: (page) => (page.hasMore ? page.events.at(-1)?.sequence : undefined),
    enabled: firstCursor !== undefined,
    staleTime: Infinity,
  });

  const events = useMemo(() => {
    const fetchedEvents = data?.pages.flatMap((page) => page.events) ?? [];
    const eventsBySequence = new Map(
      [...fetchedEvents, ...retainedEvents, ...activityEvents].map((event) => [event.sequence, event]),
    );
    return [...eventsBySequence.values()].sort((first, second) => second.sequence - first.sequence);
  }, [data, retainedEvents, activityEvents]);

  return {
    events,
    error,
    isFetching,
    hasEarlier: (events.at(-1)?.sequence ?? 1) > 1,
    loadEarlier: () => (firstCursor === undefined ? setRetainedEvents(activityEvents) : void fetchNextPage()),
  };
}
