import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { parseConfig, SetupError } from '../../server/src/core/config';
import { createLogger } from '../../server/src/core/logger';
import { migrateDatabase } from '../../server/src/core/migrateDatabase';
import { createApp } from '../../server/src/createApp';
import { openDependencies } from '../../server/src/dependencies';
import { MIGRATIONS_DIRECTORY } from '../../server/src/paths';
import { startWorker } from '../../server/src/tasks/startWorker';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts';
import { seedDemo } from '../demo/seedDemo';
import { createDatabaseIfMissing } from './createDatabaseIfMissing';
import { createDevProviders } from './createDevProviders';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/prepline_dev',
  ACCESS_TOKEN_SECRET: 'development-only-secret-0123456789abcdef',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../../.data/media', import.meta.url)),
  LOG_LEVEL: 'warn',
};

async function startDevApi(): Promise<void> {
  const config = parseConfig({ ...DEV_DEFAULTS, ...process.env });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, MIGRATIONS_DIRECTORY, createLogger(config));
  const dependencies = await openDependencies(config, createDevProviders(config));
  await seedDemo(dependencies);
  await startWorker(dependencies);

  // Only the browser preview needs CORS; phones send no Origin.
  await once(
    express()
      .use(cors({ maxAge: 600 }), createApp(dependencies))
      .listen(config.PORT),
    'listening',
  );
  console.log(`API: http://localhost:${config.PORT}\nDemo logins, all with the password ${DEMO_PASSWORD}:`);
  for (const { email, role, processNames } of Object.values(DEMO_ACCOUNTS))
    console.log(`  ${email.padEnd(32)}${role} ${processNames.join(', ')}`);
}

try {
  await startDevApi();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
