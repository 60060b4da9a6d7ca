import { useQuery } from '@tanstack/react-query';
import { getErrorCode } from '@/services/api/ApiError';
import { fetchReport } from '@/services/api/reports';
import type { ReportName, Reports } from '@/types/reports';
import { useReportFilter } from './useReportFilter';
import { useMemberServices } from '@/hooks/useServices';

export const REPORTS_QUERY_KEY = ['reports'];

/** The report for the current filter. Until a request succeeds, it is the last result stored on the phone. */
export function useReport<Name extends ReportName>(name: Name) {
  const { api, storage } = useMemberServices();
  const { filter, preset } = useReportFilter();
  // Keyed by preset instead of dates: the result stays available on later days, and the key count is bounded.
  const storageKey = `reports/${name}/${preset ?? 'custom'}/${filter.siteIds.join()}`;

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...REPORTS_QUERY_KEY, storageKey, filter],
    async queryFn() {
      const report = await fetchReport(api, name, filter);
      // A full disk must not hide a report that has loaded.
      await Promise.allSettled([storage.cache.write([[storageKey, report]])]);
      return { report };
    },
  });
  const stored = useQuery({
    queryKey: ['stored-reports', storageKey, filter],
    async queryFn() {
      const report = await storage.cache.read<Reports[Name]>(storageKey);
      const hasSameDates = report?.startDate === filter.startDate && report.endDate === filter.endDate;
      return { report: preset || hasSameDates ? report : undefined };
    },
  });

  return {
    report: (data ?? stored.data)?.report,
    errorCode: error && !stored.isPending ? getErrorCode(error) : undefined,
    isUpdating: isFetching && !data,
    reload: () => void refetch(),
  };
}
