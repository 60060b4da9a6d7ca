import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createAccountRouter(_dependencies: Dependencies): Router {
  return Router();
}
