import { HEARTBEAT_INTERVAL_MS } from '@prepline/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { getCaller } from '../services/transactions';

export function createEventsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/events', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    await getCaller(dependencies, identity);
    if (response.closed) return;

    // `no-transform` stops the compression middleware from buffering, and `X-Accel-Buffering` stops nginx.
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-cache, no-transform',
      'X-Accel-Buffering': 'no',
    });
    const sendEvent = (name: 'change' | 'heartbeat') => response.write(`event: ${name}\ndata: {}\n\n`);
    const unsubscribe = dependencies.changeFeed.subscribe({
      ...identity,
      onChange: () => sendEvent('change'),
      onClose: closeStream,
    });
    const heartbeatTimer = setInterval(() => sendEvent('heartbeat'), HEARTBEAT_INTERVAL_MS);
    const expiryTimer = setTimeout(closeStream, identity.expiresAtMs - Date.now());

    function closeStream(): void {
      unsubscribe();
      clearInterval(heartbeatTimer);
      clearTimeout(expiryTimer);
      response.end();
    }

    response.once('close', closeStream);
    sendEvent('heartbeat');
  });

  return router;
}
