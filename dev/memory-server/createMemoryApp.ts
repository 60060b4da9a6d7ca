import { HEARTBEAT_INTERVAL_MS, MAX_PUSH_BYTES } from '@prepline/domain';
import express, { type Express } from 'express';
import type { MemoryRequest, MemoryServer } from './createMemoryServer';

/** Serves a memory server over HTTP, and adds the event stream. */
export function createMemoryApp(server: MemoryServer): Express {
  const app = express();

  app.get('/events', (request, response, next) => {
    const caller = server.authenticateCaller(request.headers.authorization);
    if (!caller) return next();
    response.writeHead(200, { 'Content-Type': 'text/event-stream' });
    const sendEvent = (name: string) => response.write(`event: ${name}\ndata: {}\n\n`);
    const heartbeatTimer = setInterval(() => sendEvent('heartbeat'), HEARTBEAT_INTERVAL_MS);
    response.once(
      'close',
      caller.workspace.subscribe(() => sendEvent('change')),
    );
    response.once('close', () => clearInterval(heartbeatTimer));
    sendEvent('heartbeat');
  });

  app.use(express.json({ limit: MAX_PUSH_BYTES }), (request, response) => {
    const { status, body } = server.handleRequest({
      route: `${request.method} ${request.path}`,
      authorization: request.headers.authorization,
      query: request.query as MemoryRequest['query'],
      body: request.body,
    });
    response.status(status).json(body);
  });
  return app;
}
