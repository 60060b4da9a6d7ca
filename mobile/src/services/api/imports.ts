import type { ColumnMapping } from '@prepline/domain';
import type { ApiSchemas } from '@/types/api';
import type { HttpClient } from './createHttpClient';

// Allows a 5 MB upload on a weak signal.
const UPLOAD_TIMEOUT_MS = 120_000;

export function previewStockFile(
  http: HttpClient,
  file: Blob,
  mapping?: ColumnMapping,
): Promise<ApiSchemas['ImportPreview']> {
  const data = new FormData();
  data.append('file', file);
  if (mapping) data.append('mapping', JSON.stringify(mapping));
  return http.request({
    method: 'post',
    url: '/imports/vehicles/preview',
    headers: { 'Content-Type': 'multipart/form-data' },
    data,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function importVehicles(http: HttpClient, data: ApiSchemas['ImportBatch']): Promise<ApiSchemas['ImportResult']> {
  return http.request({ method: 'post', url: '/imports/vehicles', data });
}
