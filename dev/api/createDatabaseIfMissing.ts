import { connectClient } from '../../server/src/core/database';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = await connectClient(url.href);
  try {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${client.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
  } finally {
    await client.end();
  }
}
