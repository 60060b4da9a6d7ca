import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { createDealership } from '../support/createDealership';
import { buildForm, buildRecording, createMediaScenario } from '../support/media';
import { buildCheckIn, listVehicleValues } from './support/requests';
import { setUpDeployment } from './support/setUpDeployment';

const { database, environment, startApi } = await setUpDeployment();

/** Sends the first half of the multipart body and keeps the request open. */
async function sendPartialUpload(api, { accessToken }, form) {
  const encodedForm = new Response(form);
  const bytes = new Uint8Array(await encodedForm.arrayBuffer());
  return fetch(`${api.url}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': encodedForm.headers.get('Content-Type') },
    body: new ReadableStream({ start: (controller) => controller.enqueue(bytes.subarray(0, bytes.length / 2)) }),
    duplex: 'half',
  });
}

it('keeps an acknowledged push and applies an interrupted one once when it is resent', async () => {
  const [api, replacementApi] = await Promise.all([startApi(), startApi()]);
  const dealership = await createDealership(api);
  const [acknowledged, interrupted] = ['AB12CDE', 'YK71RTO'].map((plate) => buildCheckIn(dealership, plate));
  await dealership.admin.push(acknowledged);
  const releaseLock = await database.holdLock('LOCK TABLE operation_results IN SHARE MODE');
  const outcome = Promise.allSettled([dealership.admin.push(interrupted)]);
  await database.waitForBlockedQuery();

  await api.sendSignal('SIGKILL');
  await releaseLock();

  const admin = createApiClient(replacementApi.url, dealership.admin);
  expect(await outcome).toMatchObject([{ status: 'rejected' }]);
  expect(await listVehicleValues(admin)).toEqual(['AB12CDE']);
  expect(await admin.push(acknowledged, interrupted)).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await listVehicleValues(admin)).toEqual(['AB12CDE', 'YK71RTO']);
});

it('keeps an acknowledged upload and stores an interrupted one whole when it is resent', async () => {
  const [api, replacementApi] = await Promise.all([startApi(), startApi()]);
  const scenario = await createMediaScenario(api);
  const file = buildRecording(200_000);
  const acknowledgedId = (await scenario.uploadFile('audio', file)).body.id;
  const interruptedId = randomUUID();
  const form = buildForm({ id: interruptedId, vehicleId: scenario.vehicleId, kind: 'audio', file });
  const outcome = Promise.allSettled([sendPartialUpload(api, scenario.admin, form)]);
  await expect
    .poll(() => readdir(environment.MEDIA_DIRECTORY, { recursive: true }))
    .toContainEqual(expect.stringMatching(/upload$/));

  await api.sendSignal('SIGKILL');

  const admin = createApiClient(replacementApi.url, scenario.admin);
  expect(await outcome).toMatchObject([{ status: 'rejected' }]);
  expect((await admin.request('GET', `/media/${interruptedId}`)).status).toBe(404);
  await admin.request('POST', '/media', form);
  for (const id of [acknowledgedId, interruptedId])
    expect((await admin.request('GET', `/media/${id}`)).body).toBe(file.toString());
});
