import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { reportQuerySchema } from '../schemas/reports';
import {
  buildCostsReport,
  buildJobsReport,
  buildPeopleReport,
  buildSpeedReport,
} from '../services/reports/buildReports';
import { readReport } from '../services/reports/readReport';

const REPORT_BUILDERS = {
  '/reports/speed': buildSpeedReport,
  '/reports/people': buildPeopleReport,
  '/reports/jobs': buildJobsReport,
  '/reports/costs': buildCostsReport,
};

export function createReportsRouter(dependencies: Dependencies): Router {
  const router = Router();

  for (const [path, buildReport] of Object.entries(REPORT_BUILDERS)) {
    router.get(path, async (request, response) => {
      const identity = await authenticateRequest(request, dependencies);
      const query = reportQuerySchema.parse(request.query);
      response.json(await readReport<object>(dependencies, identity, query, buildReport));
    });
  }

  return router;
}
