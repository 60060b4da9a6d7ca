import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { createLogger } from '../../server/src/core/logger';
import { migrateDatabase } from '../../server/src/core/migrateDatabase';
import { createApp } from '../../server/src/createApp';
import { openDependencies } from '../../server/src/dependencies';
import { MIGRATIONS_DIRECTORY } from '../../server/src/paths';
import { startWorker } from '../../server/src/tasks/startWorker';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts';
import { seedDemo } from '../demo/seedDemo';
import { createDevProviders } from './createDevProviders';
import { exitOnSetupError } from './exitOnSetupError';
import { readDevConfig } from './readDevConfig';

async function startDevApi(): Promise<void> {
  const config = readDevConfig();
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

await startDevApi().catch(exitOnSetupError);
