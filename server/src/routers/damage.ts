import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { analysisRequestSchema } from '../schemas/damage';
import { analyseDamage } from '../services/analyseDamage';

export function createDamageRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/damage/analyse', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { mediaIds } = analysisRequestSchema.parse(request.body);
    response.json(await analyseDamage(dependencies, identity, mediaIds));
  });

  return router;
}
