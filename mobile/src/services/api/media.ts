import type { Adapters } from '@/device/types';
import type { MediaSource, UploadRequest } from '@/device/capture/types';
import type { ApiSchemas } from '@/types/api';
import type { QueuedMedia } from '@/types/media';
import type { AuthorisedClient } from '../session/createAuthorisedClient';
import { ApiError } from './ApiError';
import type { HttpClient } from './createHttpClient';

type UploadResponse = Partial<ApiSchemas['UploadedMedia'] & ApiSchemas['ErrorBody']>;

/** Rejects with an `ApiError`, or with a `SyntaxError` when something other than the API answers. */
export function uploadMedia(
  api: AuthorisedClient,
  { mediaFiles, network }: Pick<Adapters, 'mediaFiles' | 'network'>,
  { id, vehicleId, kind, fileName, contentType }: QueuedMedia,
  options: Pick<UploadRequest, 'signal' | 'onProgress'>,
): Promise<void> {
  return api.authoriseRequest(async (headers) => {
    const request = {
      ...options,
      url: `${network.apiUrl}/media`,
      headers,
      contentType,
      fields: { id, vehicleId, kind },
    };
    const { status, body } = await mediaFiles.upload(fileName, request).catch((error: unknown) => {
      throw new ApiError(0, 'offline', String(error));
    });
    // A reverse proxy refuses a large body with its own page.
    if (status === 413) throw new ApiError(status, 'too_large', `media ${id} exceeds the size limit`);
    // A Wi-Fi sign-in page answers 200 too, so only the echoed id proves that the server has the file.
    const response = JSON.parse(body) as UploadResponse;
    if (response.id !== id) throw new ApiError(status, response.code ?? 'internal_error', response.message ?? body);
  });
}

/** Rejects when the file cannot be fetched now. As a side effect, renews an expired access token. */
export function checkMediaAccess(http: HttpClient, mediaId: string): Promise<unknown> {
  return http.request({ method: 'head', url: `/media/${mediaId}` });
}

/** For an image view or a player, which sends the request itself. */
export function getRemoteSource(
  api: AuthorisedClient,
  apiUrl: string,
  mediaId: string,
  isThumbnail: boolean,
): Promise<MediaSource> {
  const uri = `${apiUrl}/media/${mediaId}${isThumbnail ? '/thumbnail' : ''}`;
  return api.authoriseRequest((headers) => Promise.resolve({ uri, headers }));
}
