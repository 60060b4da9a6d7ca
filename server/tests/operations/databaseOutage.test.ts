import { expect, it } from 'vitest';
import { logIn, observeEventStream } from '../support/accountRequests';
import { createDealership } from '../support/createDealership';
import { buildCheckIn, listVehicleValues } from './support/requests';
import { setUpDeployment } from './support/setUpDeployment';
import { startLookupProvider } from './support/startLookupProvider';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };

const { database, startApi, startWorker } = await setUpDeployment();

it('answers 503 to a pull, a login and a token refresh', async () => {
  const api = await startApi();
  const { admin } = await createDealership(api);

  await database.startOutage();

  const responses = await Promise.all([
    admin.request('GET', '/sync/pull'),
    logIn(api, admin),
    admin.request('POST', '/auth/refresh', { refreshToken: admin.refreshToken }),
  ]);
  expect(responses).toMatchObject(Array(3).fill(UNAVAILABLE_RESPONSE));
});

it('answers 503 to a push that loses its connection, and accepts it afterwards', async () => {
  const dealership = await createDealership(await startApi());
  const operation = buildCheckIn(dealership, 'AB12CDE');
  const releaseLock = await database.holdLock('LOCK TABLE operation_results IN SHARE MODE');
  const response = dealership.admin.request('POST', '/sync/push', { operations: [operation] });
  await database.waitForBlockedQuery();

  const endOutage = await database.startOutage();
  await releaseLock();
  await endOutage();

  expect(await response).toMatchObject(UNAVAILABLE_RESPONSE);
  await dealership.admin.push(operation);
  expect(await listVehicleValues(dealership.admin)).toEqual(['AB12CDE']);
});

it('survives losing the connection of the rate limit update that follows a login', async () => {
  const api = await startApi();
  const { admin } = await createDealership(api);
  const releaseCredentials = await database.holdLock('LOCK TABLE credentials');
  const response = logIn(api, admin);
  await database.waitForBlockedQuery();
  await database.holdLock('LOCK TABLE rate_limits');
  await releaseCredentials();
  await response;
  await database.waitForBlockedQuery();

  await database.startOutage();

  expect(await api.sendSignal('SIGTERM')).toMatchObject({ exitCode: 0 });
});

it('resumes an open event stream, starting with an event for any missed change', async () => {
  const api = await startApi();
  const { admin, checkIn } = await createDealership(api);
  const stream = await observeEventStream(api, admin);
  const countChangeEvents = () => stream.text.match(/event: change/g)?.length;

  const endOutage = await database.startOutage();
  await api.waitForLog('Cannot connect to PostgreSQL');
  await endOutage();

  await expect.poll(countChangeEvents).toBe(1);
  await checkIn();
  await expect.poll(countChangeEvents).toBe(2);
});

it('retries a task that was running, on the same worker process', async () => {
  const provider = await startLookupProvider();
  const [api, worker] = await Promise.all([startApi(), startWorker(provider.environment)]);
  const { admin, checkIn } = await createDealership(api);
  const unblockProvider = provider.blockResponses();
  await checkIn({ lookupPending: true });
  await provider.waitForRequest();

  const endOutage = await database.startOutage();
  unblockProvider();
  await worker.waitForLog('worker failed');
  await endOutage();
  await Promise.all([database.backdateTaskLocks(), database.backdateHeartbeats()]);

  await worker.waitForLog('unlocked the tasks of dead worker pools');
  await expect.poll(() => listVehicleValues(admin, 'make')).toEqual(['FORD']);
});
