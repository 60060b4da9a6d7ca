import { randomUUID } from 'node:crypto';
import { connectClient } from '../../src/core/database';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/prepline_dev';

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function executeClusterSql(sql: string) {
  const client = await connectClient(getDatabaseUrl('postgres'));
  await client.query(sql).finally(() => client.end());
}

export async function createTestDatabase(templateName = 'template0') {
  const name = `prepline_test_${randomUUID().replaceAll('-', '')}`;
  await executeClusterSql(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return { name, url: getDatabaseUrl(name), drop: () => executeClusterSql(`DROP DATABASE ${name} WITH (FORCE)`) };
}
