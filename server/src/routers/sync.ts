import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { pullQuerySchema, pushEnvelopeSchema } from '../schemas/sync';
import { pullChanges } from '../services/pullChanges';
import { pushOperations } from '../services/pushOperations';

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
    await pullChanges(dependencies, identity, since, response.set('Cache-Control', 'no-store').type('json'));
  });

  return router;
}
