import { createAuthRouter } from './auth';
import { createEventsRouter } from './events';
import { createHealthRouter } from './health';
import { createLookupRouter } from './lookup';
import { createAccountRouter } from './account';
import { createActivityRouter } from './activity';
import { createArchiveRouter } from './archive';
import { createDamageRouter } from './damage';
import { createExportsRouter } from './exports';
import { createImportsRouter } from './imports';
import { createMediaRouter } from './media';
import { createReportsRouter } from './reports';
import { createTeamRouter } from './team';
import { createSyncRouter } from './sync';

export const ROUTER_FACTORIES = [
  createSyncRouter,
  createEventsRouter,
  createAuthRouter,
  createLookupRouter,
  createHealthRouter,
  createAccountRouter,
  createActivityRouter,
  createArchiveRouter,
  createDamageRouter,
  createExportsRouter,
  createImportsRouter,
  createMediaRouter,
  createReportsRouter,
  createTeamRouter,
];
