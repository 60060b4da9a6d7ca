import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useMemberServices } from '@/hooks/useServices';
import { useVehicles } from '@/hooks/useWorkspaceState';
import { groupArchivedRecords } from '@/lib/clock/groupArchivedRecords';
import { getArchivedTime } from '@/services/api/archive';

const RETRY_INTERVAL_MS = 30_000;

/** A week's job time on archived vehicles, which only the server holds. Without `uid`, it covers every member. */
export function useArchivedTime(weekStartDate: string, uid?: string) {
  const { api } = useMemberServices();
  const vehicles = useVehicles();
  const { data, isError, refetch } = useQuery({
    queryKey: ['archived-time', weekStartDate, uid],
    queryFn: () => getArchivedTime(api, weekStartDate, uid),
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
  });
  // An archived vehicle leaves the phone with its time entries.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, vehicles.size]);

  const recordsByUid = useMemo(() => groupArchivedRecords(data?.timeEntries ?? [], vehicles), [data, vehicles]);
  return { recordsByUid, isUnavailable: isError };
}
