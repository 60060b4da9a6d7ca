import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from '../core/logger';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs no headers, query strings or bodies, since they hold tokens, codes and passwords. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const requestId = randomUUID();
    const startMs = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ requestId, method, path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
