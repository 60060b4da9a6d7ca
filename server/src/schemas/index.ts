import { accountRoutes } from './account';
import { activityRoutes } from './activity';
import { archiveRoutes } from './archive';
import { authRoutes } from './auth';
import { damageRoutes } from './damage';
import { exportRoutes } from './exports';
import { healthRoutes } from './health';
import { importRoutes } from './imports';
import { lookupRoutes } from './lookup';
import { mediaRoutes } from './media';
import { reportRoutes } from './reports';
import { syncRoutes } from './sync';
import { teamRoutes } from './team';

export const ROUTE_DESCRIPTIONS = [
  ...authRoutes,
  ...syncRoutes,
  ...lookupRoutes,
  ...healthRoutes,
  ...accountRoutes,
  ...activityRoutes,
  ...archiveRoutes,
  ...damageRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...mediaRoutes,
  ...reportRoutes,
  ...teamRoutes,
];
