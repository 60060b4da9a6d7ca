import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createDealership } from '../support/createDealership';
import { buildRecording, createMediaScenario } from '../support/media';
import { listVehicleValues } from './support/requests';
import { setUpDeployment } from './support/setUpDeployment';
import { startLookupProvider } from './support/startLookupProvider';

const { environment, smtpServer, startApi, startWorker } = await setUpDeployment();

/** Puts a file at the directory's path, because permissions do not restrict root. Returns the function that undoes it. */
async function blockMediaSubdirectory(name) {
  const path = join(environment.MEDIA_DIRECTORY, name);
  await mkdir(environment.MEDIA_DIRECTORY, { recursive: true });
  await rm(path, { recursive: true, force: true });
  await writeFile(path, '');
  return () => rm(path);
}

it('delivers a usable reset code after an SMTP failure', async () => {
  const [api, worker] = await Promise.all([startApi(), startWorker()]);
  const { email, password, request } = (await createDealership(api)).admin;
  smtpServer.failNextDelivery(email);

  await request('POST', '/auth/forgot-password', { email });
  await worker.waitForLog('451 temporary failure');

  const { code } = await smtpServer.waitForMessage(email);
  expect((await request('POST', '/auth/reset-password', { email, code, password })).status).toBe(200);
});

it("completes a check-in's look-up after a provider failure", async () => {
  const provider = await startLookupProvider();
  const [api] = await Promise.all([startApi(), startWorker(provider.environment)]);
  const { admin, checkIn } = await createDealership(api);
  provider.getStatus.mockResolvedValueOnce(503);

  await checkIn({ lookupPending: true });

  await expect.poll(() => listVehicleValues(admin, 'make')).toEqual(['FORD']);
});

it.each([
  ['temporary', () => 'tmp'],
  ['workspace', (scenario) => scenario.workspaceId],
])('refuses an upload with 503 until the %s directory is writable', async (_description, getDirectoryName) => {
  const scenario = await createMediaScenario(await startApi());
  const mediaId = randomUUID();
  const uploadRecording = () => scenario.uploadFile('audio', buildRecording(), mediaId);
  const unblockDirectory = await blockMediaSubdirectory(getDirectoryName(scenario));

  expect(await uploadRecording()).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  expect((await scenario.admin.getVehicle(scenario.vehicleId)).media).toEqual([]);

  await unblockDirectory();
  await uploadRecording();
  expect((await scenario.downloadFile(`/media/${mediaId}`)).status).toBe(200);
});

it('transcribes a recording once media storage is writable again', async () => {
  const [api, worker] = await Promise.all([
    startApi({ ANALYSIS_WAIT_SECONDS: '1' }),
    startWorker({ STUB_TRANSCRIPT: 'dent on the roof' }, 'stubbedWorker'),
  ]);
  const scenario = await createMediaScenario(api);
  const { draftId, mediaId } = await scenario.addVoiceDraft();
  const unblockDirectory = await blockMediaSubdirectory('tmp');
  await scenario.analyseMedia(mediaId);
  await worker.waitForLog('EEXIST');

  await unblockDirectory();

  await expect.poll(() => scenario.getDamageItem(draftId)).toMatchObject({ aiStatus: 'done' });
});
