import { authRoutes } from './auth';
import { lookupRoutes } from './lookup';
import { syncRoutes } from './sync';

export const ROUTE_DESCRIPTIONS = [...authRoutes, ...syncRoutes, ...lookupRoutes];
