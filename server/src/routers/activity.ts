import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createActivityRouter(_dependencies: Dependencies): Router {
  return Router();
}
