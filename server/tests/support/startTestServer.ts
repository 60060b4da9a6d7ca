import { mkdtemp, rm } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Express } from 'express';
import { parseConfig } from '../../src/core/config';
import { createLogger } from '../../src/core/logger';
import { migrateDatabase } from '../../src/core/migrateDatabase';
import { hashPassword } from '../../src/core/passwords';
import { createApp } from '../../src/createApp';
import { closeDependencies, openDependencies } from '../../src/dependencies';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';
import { createProviders, type Providers } from '../../src/providers';
import { addMember, type NewMember } from '../../src/services/addMember';
import { writeAsSystem } from '../../src/services/transactions';
import { startWorker } from '../../src/tasks/startWorker';
import { listenOnLoopback } from './listenOnLoopback';
import { createTestDatabase } from './testDatabase';

export interface TestServerOptions {
  environment?: Record<string, string>;
  providers?: Partial<Providers>;
  hasWorker?: boolean;
  wrapApp?: (app: Express) => RequestListener;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real API on a loopback port, with a database and a media directory of its own. */
export async function startTestServer({ environment, providers, hasWorker, wrapApp }: TestServerOptions = {}) {
  const database = await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'prepline-media-'));
  const config = parseConfig({
    DATABASE_URL: database.url,
    ACCESS_TOKEN_SECRET: 'test-only-secret-0123456789abcdefghij',
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  await migrateDatabase(config.DATABASE_URL, MIGRATIONS_DIRECTORY, createLogger(config));
  const dependencies = await openDependencies(config, { ...createProviders(config), ...providers });
  const worker = hasWorker ? await startWorker(dependencies) : undefined;
  const app = createApp(dependencies);
  const listener = await listenOnLoopback(wrapApp?.(app) ?? app);

  return {
    url: listener.url,
    dependencies,
    /** Runs SQL as the database owner, outside any workspace. */
    executeSql: (sql: string, values?: unknown[]) => dependencies.database.pool.query(sql, values),
    async addMember(workspaceId: string, fields: NewMember, password: string) {
      const passwordHash = await hashPassword(password);
      return writeAsSystem(dependencies, workspaceId, (transaction) => addMember(transaction, fields, passwordHash));
    },
    async stop() {
      await listener.close();
      await worker?.stop();
      await closeDependencies(dependencies);
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
