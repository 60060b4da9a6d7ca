import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { checkReadiness } from '../services/maintenance';

export function createHealthRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/health/live', (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/health/ready', async (_request, response) => {
    await checkReadiness(dependencies);
    response.json({ status: 'ok' });
  });

  return router;
}
