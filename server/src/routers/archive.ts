import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createArchiveRouter(_dependencies: Dependencies): Router {
  return Router();
}
