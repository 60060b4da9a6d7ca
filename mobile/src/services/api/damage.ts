import type { ApiSchemas } from '@/types/api';
import type { HttpClient } from './createHttpClient';

// The server holds the request open while it transcribes.
const ANALYSIS_TIMEOUT_MS = 45_000;

/** The result is also stored on the draft that holds the recording, and reaches the phone by sync. */
export function analyseDamage(http: HttpClient, mediaIds: string[]): Promise<ApiSchemas['DamageAnalysis']> {
  return http.request({ method: 'post', url: '/damage/analyse', data: { mediaIds }, timeout: ANALYSIS_TIMEOUT_MS });
}
