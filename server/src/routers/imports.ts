import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createImportsRouter(_dependencies: Dependencies): Router {
  return Router();
}
