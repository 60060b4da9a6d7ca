import { once } from 'node:events';
import { createApp } from '../createApp';
import type { Dependencies } from '../dependencies';
import { startWorker } from '../tasks/startWorker';

function waitForShutdownSignal(): Promise<unknown> {
  return Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}

export async function runApi(dependencies: Dependencies): Promise<void> {
  const { config, logger, changeFeed } = dependencies;
  const server = createApp(dependencies).listen(config.PORT);
  await once(server, 'listening');
  logger.info({ address: server.address() }, 'API started');

  await waitForShutdownSignal();
  // Closing the feed ends the event streams, which would otherwise keep the server open.
  await Promise.all([once(server.close(), 'close'), changeFeed.close()]);
}

export async function runWorker(dependencies: Dependencies): Promise<void> {
  const worker = await startWorker(dependencies);
  dependencies.logger.info('worker started');
  await waitForShutdownSignal();
  await worker.stop();
}
