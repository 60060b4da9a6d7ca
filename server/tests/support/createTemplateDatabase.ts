import { createLogger } from '../../src/core/logger';
import { migrateDatabase } from '../../src/core/migrateDatabase';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';
import { createTestDatabase } from './testDatabase';

/** Vitest's global setup. Migrates once, so that each test server starts from a copy. Returns the teardown. */
export default async function createTemplateDatabase() {
  const { name, url, drop } = await createTestDatabase();
  await migrateDatabase(url, MIGRATIONS_DIRECTORY, createLogger({ LOG_LEVEL: 'silent' }));
  process.env.TEST_TEMPLATE_DATABASE = name;
  return drop;
}
