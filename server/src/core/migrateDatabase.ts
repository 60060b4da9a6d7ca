import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { connectClient } from './database';
import type { Logger } from './logger';

export async function migrateDatabase(databaseUrl: string, migrationsDirectory: string, logger: Logger): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // The task queue's schema comes first, because `enqueue_task` refers to it.
    await runMigrations({ connectionString: databaseUrl });
    await runner({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
