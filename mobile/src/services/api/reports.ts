import type { ReportFilter, ReportName, Reports } from '@/types/reports';
import type { HttpClient } from './createHttpClient';

export function createReportParams({ startDate, endDate, siteIds }: ReportFilter): Record<string, string> {
  return { startDate, endDate, ...(siteIds.length > 0 && { siteIds: siteIds.join() }) };
}

export function fetchReport<Name extends ReportName>(
  http: HttpClient,
  name: Name,
  filter: ReportFilter,
): Promise<Reports[Name]> {
  return http.request({ url: `/reports/${name}`, params: createReportParams(filter) });
}
