import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { archivedTimeQuerySchema, archivedVehicleParamsSchema, archiveQuerySchema } from '../schemas/archive';
import { getArchivedTime, getArchivedVehicle, searchArchive } from '../services/archive';

export function createArchiveRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/archive/vehicles', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    response.json(await searchArchive(dependencies, identity, archiveQuerySchema.parse(request.query)));
  });

  router.get('/archive/vehicles/:vehicleId', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { vehicleId } = archivedVehicleParamsSchema.parse(request.params);
    response.json(await getArchivedVehicle(dependencies, identity, vehicleId));
  });

  router.get('/archive/time-entries', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    response.json(await getArchivedTime(dependencies, identity, archivedTimeQuerySchema.parse(request.query)));
  });

  return router;
}
