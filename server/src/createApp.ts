import { MAX_PUSH_BYTES } from '@prepline/domain';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { createErrorHandler, rejectUnknownRoute } from './middlewares/errors';
import { createRequestLogger } from './middlewares/logging';
import { ROUTER_FACTORIES } from './routers';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(
    createRequestLogger(dependencies.logger),
    helmet(),
    compression({ level: 1, chunkSize: 64 * 1024 }),
    express.json({ limit: MAX_PUSH_BYTES }),
  );
  for (const createRouter of ROUTER_FACTORIES) app.use(createRouter(dependencies));
  app.use(rejectUnknownRoute, createErrorHandler(dependencies.logger));
  return app;
}
