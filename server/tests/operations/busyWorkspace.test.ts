import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { connectClient } from '../../src/core/database';
import { createDealership } from '../support/createDealership';
import { startTestServer } from '../support/startTestServer';
import { buildCheckIn } from './support/requests';

const POOL_SIZE = 4;
const PUSH_COUNT = POOL_SIZE * 5;

const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: String(POOL_SIZE) } });
afterAll(() => server.stop());

it('serves one workspace while another has more blocked writes than the pool has connections', async () => {
  const [busy, other] = await Promise.all([createDealership(server), createDealership(server)]);
  const lockClient = await connectClient(server.dependencies.config.DATABASE_URL);
  onTestFinished(() => lockClient.end());
  await lockClient.query('BEGIN');
  await lockClient.query('SELECT FROM workspaces WHERE workspace_id = $1 FOR UPDATE', [busy.workspaceId]);
  const writeSpy = vi.spyOn(server.dependencies.database, 'write');
  const pushes = Array.from({ length: PUSH_COUNT }, (_, index) => busy.admin.push(buildCheckIn(busy, `AB${index}CDE`)));
  await expect.poll(() => writeSpy.mock.calls.length).toBe(PUSH_COUNT);

  expect((await other.checkIn()).registration).toBe('AB12CDE');

  await lockClient.query('ROLLBACK');
  expect((await Promise.all(pushes)).flat()).toMatchObject(Array(PUSH_COUNT).fill({ status: 200 }));
});

it('serves one workspace while another has more slow reads than the pool has connections', async () => {
  const [busy, other] = await Promise.all([createDealership(server), createDealership(server)]);
  let finishReads;
  const slowResult = new Promise((resolve) => (finishReads = resolve));
  const reads = Array.from({ length: POOL_SIZE + 1 }, () =>
    server.dependencies.database.read(busy.workspaceId, () => slowResult),
  );
  onTestFinished(async () => {
    finishReads();
    await Promise.all(reads);
  });

  expect((await other.checkIn()).registration).toBe('AB12CDE');
});

it('accepts a write while several workspaces have more slow reads than the pool has connections', async () => {
  const [writer, ...readers] = await Promise.all(Array.from({ length: POOL_SIZE + 1 }, () => createDealership(server)));
  let finishReads;
  const slowResult = new Promise((resolve) => (finishReads = resolve));
  const reads = readers.map(({ workspaceId }) => server.dependencies.database.read(workspaceId, () => slowResult));
  onTestFinished(async () => {
    finishReads();
    await Promise.all(reads);
  });

  expect(await writer.admin.push(buildCheckIn(writer, 'AB12CDE'))).toMatchObject([{ status: 200 }]);
});
