import type { Adapters } from '@/device/types';
import type { CsvExportName, ReportFilter } from '@/types/reports';
import type { AuthorisedClient } from '../session/createAuthorisedClient';
import { ApiError } from './ApiError';
import { createReportParams } from './reports';

export interface ExportRequest {
  path: string;
  fileName: string;
  mimeType: string;
}

// A failed download has no readable body, so the error code is derived from its status.
const ERROR_CODES: Record<number, string> = { 0: 'offline', 403: 'forbidden' };

export function createCsvExportRequest(name: CsvExportName, filter: ReportFilter): ExportRequest {
  return {
    path: `/exports/${name}.csv?${new URLSearchParams(createReportParams(filter))}`,
    fileName: `prepline-${name}-${filter.startDate}-to-${filter.endDate}.csv`,
    mimeType: 'text/csv',
  };
}

export function createWorkspaceExportRequest(today: string): ExportRequest {
  return { path: '/exports/workspace.json', fileName: `prepline-records-${today}.json`, mimeType: 'application/json' };
}

/** Downloads the export and opens the share sheet. A failed download rejects with an `ApiError`. */
export async function shareExport(
  { network, sharing }: Adapters,
  api: AuthorisedClient,
  { path, fileName, mimeType }: ExportRequest,
): Promise<void> {
  const file = await api.authoriseRequest(async (headers) => {
    const result = await sharing.downloadFile({ url: network.apiUrl + path, headers, fileName });
    if (result.ok) return result.file;
    const { status } = result;
    throw new ApiError(status, ERROR_CODES[status] ?? 'internal_error', `GET ${path} failed with status ${status}`);
  });
  await sharing.shareFile(file, mimeType);
}
