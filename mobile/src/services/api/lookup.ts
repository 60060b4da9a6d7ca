import type { ApiSchemas } from '@/types/api';
import type { HttpClient } from './createHttpClient';

const LOOKUP_TIMEOUT_MS = 10_000;

export function lookUpVehicle(http: HttpClient, registration: string): Promise<ApiSchemas['VehicleLookup']> {
  return http.request({ url: '/lookup/vehicle', params: { reg: registration }, timeout: LOOKUP_TIMEOUT_MS });
}
