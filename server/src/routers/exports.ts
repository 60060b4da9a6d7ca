import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { csvExportParamsSchema } from '../schemas/exports';
import { reportQuerySchema } from '../schemas/reports';
import { exportCsv } from '../services/exports/exportCsv';
import { exportWorkspace } from '../services/exports/exportWorkspace';

export function createExportsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/exports/:name.csv', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    const { name } = csvExportParamsSchema.parse(request.params);
    const csv = await exportCsv(dependencies, identity, name, reportQuerySchema.parse(request.query));
    response.attachment(`${name}.csv`).set('Cache-Control', 'no-store').send(csv);
  });

  router.get('/exports/workspace.json', async (request, response) => {
    const chunks = await exportWorkspace(dependencies, await authenticateRequest(request, dependencies));
    await pipeline(chunks, response.attachment('workspace.json').set('Cache-Control', 'no-store'));
  });

  return router;
}
