import { Router, type Response } from 'express';
import { HttpError } from '../core/HttpError';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { receiveMediaFile } from '../middlewares/receiveMediaFile';
import { mediaParamsSchema, uploadFieldsSchema } from '../schemas/media';
import { uploadMedia } from '../services/uploadMedia';
import { getMediaFiles, type MediaFile } from '../services/viewMedia';

/** Express answers range and conditional requests. The content of a media id never changes. */
function sendMediaFile(response: Response, { path, contentType }: MediaFile): Promise<void> {
  const headers = { 'Content-Type': contentType, 'Cache-Control': 'private, max-age=31536000, immutable' };
  return new Promise((resolve, reject) => {
    response.sendFile(path, { headers, dotfiles: 'allow' }, (error?: NodeJS.ErrnoException) => {
      // Players close the connection as soon as they have buffered enough.
      if (!error || error.code === 'ECONNABORTED' || response.headersSent) return resolve();
      for (const name of Object.keys(headers)) response.removeHeader(name);
      reject(error.code === 'ENOENT' ? new HttpError(404, 'not_found', 'the media has no such file') : error);
    });
  });
}

export function createMediaRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/media', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { id, storageKey } = await uploadMedia(dependencies, identity, async (path) => {
      await receiveMediaFile(request, response, path);
      return uploadFieldsSchema.parse(request.body);
    });
    response.json({ id, storageKey });
  });

  router.get('/media/:id', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { original } = await getMediaFiles(dependencies, identity, mediaParamsSchema.parse(request.params).id);
    await sendMediaFile(response, original);
  });

  router.get('/media/:id/thumbnail', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { thumbnail } = await getMediaFiles(dependencies, identity, mediaParamsSchema.parse(request.params).id);
    await sendMediaFile(response, thumbnail);
  });

  return router;
}
