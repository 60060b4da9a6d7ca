import { expect, it } from 'vitest';
import { createDealership } from '../support/createDealership';
import { createMediaScenario } from '../support/media';
import { importVehicles, listVehicleValues } from './support/requests';
import { setUpDeployment } from './support/setUpDeployment';
import { startLookupProvider } from './support/startLookupProvider';

const { database, smtpServer, startApi, startWorker } = await setUpDeployment();

const startTranscribingWorker = () => startWorker({ STUB_TRANSCRIPT: 'dent on the roof' }, 'stubbedWorker');

/** Also expires its heartbeat, in place of waiting for the timeout. */
async function killWorker(worker) {
  await worker.sendSignal('SIGKILL');
  await database.backdateTaskLocks();
  await database.backdateHeartbeats();
}

async function startBlockedTranscription() {
  const [api, worker] = await Promise.all([startApi({ ANALYSIS_WAIT_SECONDS: '1' }), startWorker({}, 'stubbedWorker')]);
  const scenario = await createMediaScenario(api);
  const { draftId, mediaId } = await scenario.addVoiceDraft();
  const getDraft = () => scenario.getDamageItem(draftId);
  await scenario.analyseMedia(mediaId);
  await expect.poll(getDraft).toMatchObject({ aiStatus: 'processing' });
  return { worker, mediaId, getDraft };
}

it("finishes a killed worker's transcription on a worker that is already running", async () => {
  const { worker, getDraft } = await startBlockedTranscription();
  const survivingWorker = await startTranscribingWorker();

  await killWorker(worker);

  await survivingWorker.waitForLog('unlocked the tasks of dead worker pools');
  await expect.poll(getDraft).toMatchObject({ aiStatus: 'done', transcript: 'dent on the roof' });
});

it('fails a recording whose worker is killed for the third time', async () => {
  const { worker, mediaId, getDraft } = await startBlockedTranscription();
  await database.executeSql('UPDATE transcriptions SET attempt_count = 3 WHERE media_id = $1', [mediaId]);

  await killWorker(worker);
  await startTranscribingWorker();

  await expect.poll(getDraft).toMatchObject({ aiStatus: 'failed' });
});

it('resumes the serial import queue that a killed worker had locked', async () => {
  const provider = await startLookupProvider();
  const [api, worker] = await Promise.all([startApi(provider.environment), startWorker(provider.environment)]);
  const dealership = await createDealership(api);
  const unblockProvider = provider.blockResponses();
  await importVehicles(dealership, ['AB12CDE', 'YK71RTO']);
  await provider.waitForRequest();

  await killWorker(worker);
  unblockProvider();
  await startWorker(provider.environment);

  await expect.poll(() => listVehicleValues(dealership.admin, 'make')).toEqual(['FORD', 'FORD']);
});

it("leaves a live worker's long task locked", async () => {
  const { mediaId } = await startBlockedTranscription();
  await database.backdateTaskLocks();

  await startTranscribingWorker();

  const tasks = await database.executeSql('SELECT * FROM graphile_worker.jobs WHERE key LIKE $1', [`%${mediaId}`]);
  expect(tasks).toMatchObject([{ attempts: 1, locked_by: expect.any(String) }]);
});

it.each([
  ['an invite', '/invites', '/auth/accept-invite', () => 'invitee@example.com'],
  ['a reset', '/auth/forgot-password', '/auth/reset-password', (admin) => admin.email],
])('repeats %s mail unchanged after a worker is killed while sending it', async (_name, path, redeemPath, getEmail) => {
  const [api, worker] = await Promise.all([startApi(), startWorker()]);
  const { admin } = await createDealership(api);
  const email = getEmail(admin);
  smtpServer.withholdNextAcknowledgement(email);
  await admin.request('POST', path, { email, role: 'manager', siteIds: [], processIds: [] });
  const { code, messageId } = await smtpServer.waitForMessage(email);

  await killWorker(worker);
  await startWorker();

  expect(await smtpServer.waitForMessage(email, 1)).toMatchObject({ code, messageId });
  const redemption = { email, code, password: admin.password, displayName: 'Sam Cole' };
  expect((await admin.request('POST', redeemPath, redemption)).status).toBe(200);
});
