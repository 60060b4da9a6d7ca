import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { connectClient } from '../../../src/core/database';
import { createTestDatabase, executeClusterSql } from '../../support/testDatabase';

// Test files share this cluster-wide role, so no single test's owner role may be its creator.
const CREATE_APP_ROLE_SQL = `
  DO $$ BEGIN CREATE ROLE prepline_app NOLOGIN; EXCEPTION WHEN unique_violation OR duplicate_object THEN NULL; END $$`;

/** A database whose owner has CREATEROLE and is not a superuser. `executeSql` runs as the cluster's superuser. */
export async function createOwnedDatabase() {
  const { name, url: superuserUrl, drop } = await createTestDatabase();
  const password = randomUUID();
  await executeClusterSql(CREATE_APP_ROLE_SQL);
  await executeClusterSql(`
    CREATE ROLE ${name} LOGIN CREATEROLE PASSWORD '${password}';
    ALTER DATABASE ${name} OWNER TO ${name};
    -- From PostgreSQL 16, CREATEROLE cannot grant a role that another role created.
    DO $$ BEGIN
      IF current_setting('server_version_num')::integer >= 160000 THEN GRANT prepline_app TO ${name}; END IF;
    END $$`);

  async function executeSql(sql, values) {
    const client = await connectClient(superuserUrl);
    return (await client.query(sql, values).finally(() => client.end())).rows;
  }
  const listBlockedQueries = () =>
    executeSql(`SELECT query FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`, [name]);

  return {
    name,
    password,
    superuserUrl,
    ownerUrl: Object.assign(new URL(superuserUrl), { username: name, password }).href,
    executeSql,
    waitForBlockedQuery: () => expect.poll(listBlockedQueries).not.toEqual([]),
    waitForEmptyTaskQueue: () =>
      expect.poll(() => executeSql('SELECT task_identifier, last_error FROM graphile_worker.jobs')).toEqual([]),

    // These two move stored times back by one minute, in place of waiting for it.
    backdateTaskLocks: () =>
      executeSql(`UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`),
    backdateHeartbeats: () => executeSql(`UPDATE worker_heartbeats SET expires_at = expires_at - interval '1 minute'`),

    /** Runs `sql` in an open transaction, and returns the function that releases its locks. */
    async holdLock(sql) {
      const client = await connectClient(superuserUrl);
      const releaseLock = () => client.end();
      onTestFinished(releaseLock);
      await client.query(`BEGIN; ${sql}`);
      return releaseLock;
    },

    /** Drops this database's connections and refuses new ones until the returned function is called. */
    async startOutage() {
      const endOutage = () => executeClusterSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
      onTestFinished(endOutage);
      await executeClusterSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await executeClusterSql(
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '${name}' AND usename = '${name}'`,
      );
      return endOutage;
    },

    async drop() {
      await drop();
      await executeClusterSql(`DROP ROLE ${name}`);
    },
  };
}
