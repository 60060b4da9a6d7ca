import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createReportsRouter(_dependencies: Dependencies): Router {
  return Router();
}
