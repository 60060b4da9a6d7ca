import { gzipSync } from 'node:zlib';
import { Router, type Request, type Response } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { pullQuerySchema, pushEnvelopeSchema } from '../schemas/sync';
import { pullChanges, type TextOutput } from '../services/pullChanges';
import { pushOperations } from '../services/pushOperations';

const MIN_COMPRESSED_LENGTH = 1024;

/** Compresses a one-part response in place; the middleware's stream and thread pool cost more than the compression. */
function createPullOutput(request: Request, response: Response): TextOutput {
  response.set('Cache-Control', 'no-store').type('json');
  return {
    write: (text) => response.write(text),
    end(text) {
      const isCompressed =
        !response.headersSent && text.length >= MIN_COMPRESSED_LENGTH && request.acceptsEncodings('gzip');
      if (isCompressed) response.set('Content-Encoding', 'gzip').end(gzipSync(text, { level: 1 }));
      else response.end(text);
    },
  };
}

export function createSyncRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/sync/push', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { operations } = pushEnvelopeSchema.parse(request.body);
    response.json(await pushOperations(dependencies, identity, operations));
  });

  router.get('/sync/pull', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { since } = pullQuerySchema.parse(request.query);
    await pullChanges(dependencies, identity, since, createPullOutput(request, response));
  });

  return router;
}
