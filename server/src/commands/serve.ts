import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { setTimeout as waitMs } from 'node:timers/promises';
import { SetupError } from '../core/config';
import { createApp } from '../createApp';
import type { Dependencies } from '../dependencies';
import { startWorker } from '../tasks/startWorker';

const SERVER_OPTIONS = {
  // Node's default of five minutes is too short for a 300 MB video on a mobile connection.
  requestTimeout: 60 * 60_000,
  // Longer than the usual 60 s of a proxy, which could otherwise reuse a connection that is being closed.
  keepAliveTimeout: 75_000,
};
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const WORKER_RESTART_DELAY_MS = 1000;

function waitForShutdownSignal(): Promise<unknown[]> {
  return Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}

/** `server.close` alone leaves a keep-alive connection open after its in-flight request has finished. */
async function drainServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function runApi(dependencies: Dependencies): Promise<void> {
  const { config, logger, changeFeed } = dependencies;
  const shutdownSignal = waitForShutdownSignal();
  const server = createServer(SERVER_OPTIONS, createApp(dependencies)).listen(config.PORT);
  await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot listen on PORT ${config.PORT} (${cause.code}).`, { cause });
  });
  logger.info({ address: server.address() }, 'API started');

  await shutdownSignal;
  logger.info('API stopping');
  // Closing the feed ends the event streams, which would otherwise keep the server open.
  await Promise.all([drainServer(server), changeFeed.close()]);
}

async function runWorkerUntil(dependencies: Dependencies, shutdownSignal: Promise<unknown>): Promise<void> {
  const worker = await startWorker(dependencies);
  dependencies.logger.info('worker started');
  await Promise.race([shutdownSignal, worker.stopped]);
  dependencies.logger.info('worker stopping');
  await worker.stop();
}

/** Restarts the worker until shutdown, because a runner stops when it cannot store a task's result. */
export async function runWorker(dependencies: Dependencies): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  do {
    await runWorkerUntil(dependencies, shutdownSignal).catch((error: unknown) =>
      dependencies.logger.error({ err: error }, 'worker failed'),
    );
  } while (!(await Promise.race([shutdownSignal, waitMs(WORKER_RESTART_DELAY_MS)])));
}
