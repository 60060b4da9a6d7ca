import type { Settings } from '@prepline/domain';
import { LRUCache } from 'lru-cache';
import { openChangeFeed, type ChangeFeed } from './core/changeFeed';
import type { Config } from './core/config';
import { createDatabase, type Database } from './core/database';
import { createLogger, type Logger } from './core/logger';
import type { Providers } from './providers';

const CACHED_SETTINGS_COUNT = 500;

export interface Dependencies extends Providers {
  config: Config;
  logger: Logger;
  database: Database;
  changeFeed: ChangeFeed;
  /** Keys include a version, so an entry is never stale and processes need not share it. */
  settingsCache: LRUCache<string, Settings>;
}

export async function openDependencies(config: Config, providers: Providers): Promise<Dependencies> {
  const logger = createLogger(config);
  const changeFeed = await openChangeFeed(config.DATABASE_URL, logger);
  return {
    ...providers,
    config,
    logger,
    changeFeed,
    database: createDatabase(config, logger),
    settingsCache: new LRUCache({ max: CACHED_SETTINGS_COUNT }),
  };
}

export async function closeDependencies({ changeFeed, database }: Dependencies): Promise<void> {
  await changeFeed.close();
  await database.pool.end();
}
