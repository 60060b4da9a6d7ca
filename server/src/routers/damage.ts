import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createDamageRouter(_dependencies: Dependencies): Router {
  return Router();
}
