import { createCaches, type Caches } from './core/caches';
import { openChangeFeed, type ChangeFeed } from './core/changeFeed';
import type { Config } from './core/config';
import { createDatabase, type Database } from './core/database';
import { createLogger, type Logger } from './core/logger';
import type { Providers } from './providers';

export interface Dependencies extends Providers {
  config: Config;
  logger: Logger;
  database: Database;
  changeFeed: ChangeFeed;
  caches: Caches;
}

export async function openDependencies(config: Config, providers: Providers): Promise<Dependencies> {
  const logger = createLogger(config);
  const changeFeed = await openChangeFeed(config, logger);
  return {
    ...providers,
    config,
    logger,
    changeFeed,
    database: createDatabase(config, logger),
    caches: createCaches(),
  };
}

export async function closeDependencies({ changeFeed, database }: Dependencies): Promise<void> {
  await changeFeed.close();
  await database.pool.end();
}
