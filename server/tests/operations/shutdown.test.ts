import { expect, it } from 'vitest';
import { observeEventStream } from '../support/accountRequests';
import { createDealership } from '../support/createDealership';
import { buildCheckIn, listVehicleValues } from './support/requests';
import { setUpDeployment } from './support/setUpDeployment';
import { startLookupProvider } from './support/startLookupProvider';

const { database, startApi, startWorker } = await setUpDeployment();

it.each(['SIGTERM', 'SIGINT'])('ends an open event stream and exits on %s', async (signal) => {
  const api = await startApi();
  const stream = await observeEventStream(api, (await createDealership(api)).admin);

  expect(await api.sendSignal(signal)).toMatchObject({ exitCode: 0 });

  await expect.poll(() => stream.state).toBe('closed');
});

it('answers an in-flight push before exiting', async () => {
  const api = await startApi();
  const dealership = await createDealership(api);
  const releaseLock = await database.holdLock('SELECT FROM workspaces FOR UPDATE');
  const results = dealership.admin.push(buildCheckIn(dealership, 'AB12CDE'));
  await database.waitForBlockedQuery();

  const exit = api.sendSignal('SIGTERM');
  await api.waitForLog('API stopping');
  await releaseLock();

  expect(await results).toMatchObject([{ status: 200 }]);
  expect(await exit).toMatchObject({ exitCode: 0 });
});

it('ends an event stream that opens during shutdown', async () => {
  const api = await startApi();
  const { admin } = await createDealership(api);
  const releaseLock = await database.holdLock('LOCK TABLE members');
  const pendingStream = observeEventStream(api, admin);
  await database.waitForBlockedQuery();

  void api.sendSignal('SIGTERM');
  await api.waitForLog('API stopping');
  await releaseLock();

  const stream = await pendingStream;
  await expect.poll(() => stream.state).toBe('closed');
});

it('finishes a running task before the worker exits', async () => {
  const provider = await startLookupProvider();
  const [api, worker] = await Promise.all([startApi(), startWorker(provider.environment)]);
  const { admin, checkIn } = await createDealership(api);
  const unblockProvider = provider.blockResponses();
  await checkIn({ lookupPending: true });
  await provider.waitForRequest();

  const exit = worker.sendSignal('SIGTERM');
  await worker.waitForLog('worker stopping');
  unblockProvider();

  expect(await exit).toMatchObject({ exitCode: 0 });
  expect(await listVehicleValues(admin, 'make')).toEqual(['FORD']);
  await database.waitForEmptyTaskQueue();
});
