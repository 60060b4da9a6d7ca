import type { HttpClient } from './createHttpClient';

// The server holds the request open while it transcribes.
const ANALYSIS_TIMEOUT_MS = 90_000;

/** The result is also stored on the draft that holds the recording, and reaches the phone by sync. */
export function analyseDamage(http: HttpClient, mediaIds: string[]): Promise<unknown> {
  return http.request({ method: 'post', url: '/damage/analyse', data: { mediaIds }, timeout: ANALYSIS_TIMEOUT_MS });
}
