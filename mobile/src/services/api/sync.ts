import type { ApiSchemas, PullResponse, PushResponse } from '@/types/api';
import type { HttpClient } from './createHttpClient';

// A full page or batch needs longer than the default on a weak signal.
const SYNC_TIMEOUT_MS = 45_000;

export function pushOperations(http: HttpClient, data: ApiSchemas['PushRequest']): Promise<PushResponse> {
  return http.request({ method: 'post', url: '/sync/push', data, timeout: SYNC_TIMEOUT_MS });
}

export function pullChanges(http: HttpClient, since: string | undefined): Promise<PullResponse> {
  return http.request({ url: '/sync/pull', params: { since }, timeout: SYNC_TIMEOUT_MS });
}
