import type { ApiSchemas } from '@/types/api';
import type { HttpClient } from './createHttpClient';

export function searchArchive(
  http: HttpClient,
  search: string,
  cursor: string | undefined,
): Promise<ApiSchemas['ArchivePage']> {
  return http.request({ url: '/archive/vehicles', params: { search, cursor } });
}

export function getArchivedVehicle(http: HttpClient, vehicleId: string): Promise<ApiSchemas['Vehicle']> {
  return http.request({ url: `/archive/vehicles/${encodeURIComponent(vehicleId)}` });
}

export function getArchivedTime(
  http: HttpClient,
  startDate: string,
  uid: string | undefined,
): Promise<ApiSchemas['ArchivedTime']> {
  return http.request({ url: '/archive/time-entries', params: { startDate, uid } });
}
