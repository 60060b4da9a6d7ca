import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildOperation } from './support/apiClient';
import { createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

const GLOBAL_TABLES = ['rate_limits', 'schema_migrations', 'worker_heartbeats'];

let server, north, south, southVehicle;
beforeAll(async () => {
  server = await startTestServer();
  [north, south] = await Promise.all([createDealership(server), createDealership(server)]);
  await north.checkIn({ processes: ['Valet'] });
  southVehicle = await south.checkIn({ registration: 'ZZ99ZZZ', processes: ['Valet'] });
});
afterAll(() => server.stop());

async function listTenantTables() {
  const { rows } = await server.executeSql(
    `SELECT relname AS name,
            relrowsecurity AND relforcerowsecurity
              AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid AND polname = 'workspace_isolation') AS "isIsolated"
       FROM pg_class
      WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname <> ALL($1)`,
    [GLOBAL_TABLES],
  );
  return rows;
}

it('forces the workspace policy on every tenant table', async () => {
  expect((await listTenantTables()).filter((table) => !table.isIsolated)).toEqual([]);
});

it("returns no other workspace's rows to a query without a WHERE clause", async () => {
  const sql = (await listTenantTables()).map(({ name }) => `SELECT workspace_id FROM ${name}`).join(' UNION ');

  const { rows } = await server.dependencies.database.read(north.workspaceId, (transaction) => transaction.query(sql));

  expect(rows).toEqual([{ workspace_id: north.workspaceId }]);
});

it('refuses to insert a row for another workspace', async () => {
  const insertion = server.dependencies.database.write(north.workspaceId, (transaction) =>
    transaction.query(`INSERT INTO repair_types VALUES ($1, $2, 'wrap', '{}')`, [south.workspaceId, randomUUID()]),
  );

  await expect(insertion).rejects.toThrow('row-level security');
});

it("reports another workspace's vehicle as not found", async () => {
  const results = await north.admin.push(buildOperation('update', `vehicles/${southVehicle.id}`, { stockNo: 'U1' }));

  expect(results).toMatchObject([{ status: 404 }]);
});

it('allows a registration that is active only in another workspace', async () => {
  expect(await north.checkIn({ registration: 'ZZ99ZZZ' })).toMatchObject({ workspaceId: north.workspaceId });
});
