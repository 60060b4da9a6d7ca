import type { ApiSchemas } from '@/types/api';
import type { HttpClient } from './createHttpClient';

export function fetchActivityPage(
  http: HttpClient,
  vehicleId: string,
  before: number,
): Promise<ApiSchemas['ActivityPage']> {
  return http.request({ url: `/vehicles/${vehicleId}/activity`, params: { before } });
}
