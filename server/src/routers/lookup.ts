import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { lookupQuerySchema } from '../schemas/lookup';
import { lookUpRegistration } from '../services/vehicleLookup';

export function createLookupRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/lookup/vehicle', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { reg } = lookupQuerySchema.parse(request.query);
    response.json(await lookUpRegistration(dependencies, identity, reg));
  });

  return router;
}
