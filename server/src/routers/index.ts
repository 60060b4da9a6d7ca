import { createAuthRouter } from './auth';
import { createEventsRouter } from './events';
import { createLookupRouter } from './lookup';
import { createSyncRouter } from './sync';

export const ROUTER_FACTORIES = [createSyncRouter, createEventsRouter, createAuthRouter, createLookupRouter];
