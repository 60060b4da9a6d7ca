import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { activityParamsSchema, activityQuerySchema } from '../schemas/activity';
import { getActivityPage } from '../services/getActivityPage';

export function createActivityRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/vehicles/:vehicleId/activity', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { vehicleId } = activityParamsSchema.parse(request.params);
    const { before } = activityQuerySchema.parse(request.query);
    response.json(await getActivityPage(dependencies, identity, vehicleId, before));
  });

  return router;
}
