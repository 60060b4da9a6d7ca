import { authRoutes } from './auth';
import { healthRoutes } from './health';
import { lookupRoutes } from './lookup';
import { accountRoutes } from './account';
import { activityRoutes } from './activity';
import { archiveRoutes } from './archive';
import { damageRoutes } from './damage';
import { exportRoutes } from './exports';
import { importRoutes } from './imports';
import { mediaRoutes } from './media';
import { reportRoutes } from './reports';
import { teamRoutes } from './team';
import { syncRoutes } from './sync';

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
