import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { createLogger } from '../../../src/core/logger';
import { migrateDatabase } from '../../../src/core/migrateDatabase';
import { startSmtpServer } from '../../support/startSmtpServer';
import { buildRelease } from './buildRelease';
import { createOwnedDatabase } from './createOwnedDatabase';
import { startProcess } from './startProcess';

/** One test file's production build outside the checkout, with its database, media directory and SMTP server. */
export async function setUpDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'prepline-release-'));
  const [database, smtpServer] = await Promise.all([createOwnedDatabase(), startSmtpServer()]);
  const environment = {
    DATABASE_URL: database.ownerUrl,
    DATABASE_POOL_SIZE: '5',
    ACCESS_TOKEN_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: join(directory, 'media'),
    PORT: '0',
    ...smtpServer.environment,
  };

  beforeAll(async () => {
    await buildRelease(directory);
    await migrateDatabase(database.ownerUrl, join(directory, 'migrations'), createLogger({ LOG_LEVEL: 'silent' }));
  });
  afterAll(() => Promise.all([database.drop(), smtpServer.stop(), rm(directory, { recursive: true })]));

  const startCommand = (command, overrides = {}, entryName = 'main') =>
    startProcess([join(directory, 'dist', `${entryName}.js`), command], { ...environment, ...overrides });

  return {
    directory,
    database,
    smtpServer,
    environment,
    runCommand: (command, overrides) => startCommand(command, overrides).exit,
    async startApi(overrides) {
      const api = startCommand('api', overrides);
      const { address } = await api.waitForLog('API started');
      return { ...api, port: address.port, url: `http://127.0.0.1:${address.port}` };
    },
    async startWorker(overrides, entryName) {
      const worker = startCommand('worker', overrides, entryName);
      await worker.waitForLog('worker started');
      return worker;
    },
  };
}
