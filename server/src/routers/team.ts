import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createTeamRouter(_dependencies: Dependencies): Router {
  return Router();
}
