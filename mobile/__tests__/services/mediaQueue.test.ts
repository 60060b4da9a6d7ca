import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { attachMedia, createCaptureTarget } from '@/lib/damage/damageMedia';
import { logIn } from '@/services/api/auth';
import { createServices } from '@/services/createServices';
import { runBackgroundSync } from '@/services/runBackgroundSync';
import { listRejectedGroups, redirectDependants } from '@/services/sync/rejectedGroups';
import { createMemoryNetwork } from '../../../dev/memory-server/createMemoryNetwork';
import { createMemoryKeyValueStorage, createMemorySecureStorage } from '../../../dev/stand-ins/createMemoryStorage';
import { CAPTURED_FILES, createUploadRefusal } from '../support/adapters/capture';
import { createMediaBackend } from '../support/createMediaBackend';
import { createTestDealership, TEST_PASSWORD } from '../support/createTestDealership';

let dealership, vehicle, backend, mediaFiles, adapters, services;

const getMemberServices = () => services.sessionStore.getState().memberServices;
const listEntries = () => getMemberServices().mediaQueue.store.getState().entries;
const listServerKinds = () => dealership.getVehicle(vehicle.id).media.map((media) => media.kind);
const syncOnce = () => getMemberServices().syncOnce();
const signIn = async ({ email }) =>
  services.startSession(await logIn(services.http, { email, password: TEST_PASSWORD }));
const stallUpload = () => new Promise(() => undefined);

function addCapture(kind, { targetVehicle = vehicle, ...fileFields } = {}) {
  const { mediaQueue, replica } = getMemberServices();
  const target = createCaptureTarget(targetVehicle, randomUUID());
  const attachFile = async (mediaId) => (await replica.submit(attachMedia(target, mediaId, kind))).ok;
  return mediaQueue.add({ ...CAPTURED_FILES[kind], ...fileFields }, target, attachFile);
}

async function runForeground(durationMs) {
  getMemberServices().startForegroundWork();
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  jest.useFakeTimers();
  dealership = createTestDealership();
  vehicle = dealership.checkIn();
  backend = createMediaBackend(dealership);
  mediaFiles = backend.adapters.mediaFiles;
  adapters = {
    ...backend.adapters,
    network: createMemoryNetwork((request) =>
      (backend.routes[request.route] ?? dealership.server.handleRequest)(request),
    ),
    keyValueStorage: createMemoryKeyValueStorage(),
    secureStorage: createMemorySecureStorage(),
    lifecycle: { subscribeToForeground: () => jest.fn(), subscribeToNetworkChange: () => jest.fn() },
    createId: randomUUID,
    getDeviceTimeMs: () => Date.now(),
  };
  services = createServices(adapters);
  await services.restoreSession();
  await signIn(dealership.admin);
  await syncOnce();
});

afterEach(() => jest.clearAllTimers());

describe('adding', () => {
  it('refuses a video that is longer than the limit', async () => {
    await expect(addCapture('video', { durationMs: 75_000 })).rejects.toMatchObject({ code: 'too_long' });
  });

  it('refuses an oversized file and leaves no copy', async () => {
    mediaFiles.store.mockImplementation(async (_uri, fileName) => mediaFiles.fileNames.add(fileName) && 400_000_000);

    await expect(addCapture('video')).rejects.toMatchObject({ code: 'too_large' });
    expect(mediaFiles.fileNames.size).toBe(0);
  });
});

describe('uploading', () => {
  it('waits until the server has accepted the draft', async () => {
    await addCapture('photo');

    await getMemberServices().mediaUploader.uploadAll();

    expect(mediaFiles.upload).not.toHaveBeenCalled();
  });

  it('deletes the local file once the server has it', async () => {
    await addCapture('photo');

    await syncOnce();

    expect([listServerKinds(), mediaFiles.fileNames.size, listEntries()]).toEqual([['photo'], 0, []]);
  });

  it.each([
    ['no response', () => Promise.reject(new Error('timeout'))],
    ['a 503', createUploadRefusal(503, 'internal_error')],
    ['a 429', createUploadRefusal(429, 'rate_limited')],
    ['a Wi-Fi sign-in page', async () => ({ status: 200, body: '<html>Sign in</html>' })],
  ])('sends the file again after %s', async (_description, failUpload) => {
    mediaFiles.upload.mockImplementationOnce(failUpload);
    await addCapture('photo');

    const results = [await syncOnce(), await syncOnce()];

    expect([results, listServerKinds()]).toEqual([[false, true], ['photo']]);
  });

  it('refreshes the token after a 401 and sends again at once', async () => {
    mediaFiles.upload.mockImplementationOnce(createUploadRefusal(401, 'invalid_token'));
    await addCapture('photo');

    await syncOnce();

    expect(listServerKinds()).toEqual(['photo']);
  });

  it('doubles the delay between attempts', async () => {
    const attemptTimesMs = [];
    mediaFiles.upload.mockImplementation(() => Promise.reject(new Error(`attempt ${attemptTimesMs.push(Date.now())}`)));
    await addCapture('video');

    await runForeground(20_000);

    expect(attemptTimesMs.map((timeMs) => timeMs - attemptTimesMs[0])).toEqual([0, 2000, 6000, 14_000]);
  });

  it('sends photos and voice notes while a video is stalled', async () => {
    mediaFiles.upload.mockImplementation((fileName, request) =>
      request.fields.kind === 'video' ? stallUpload() : backend.storeUpload(fileName, request),
    );
    for (const kind of ['video', 'photo', 'audio']) await addCapture(kind);

    await runForeground(0);

    expect(listServerKinds().sort()).toEqual(['audio', 'photo']);
  });

  it('keeps a refused file without sending it again', async () => {
    mediaFiles.upload.mockImplementationOnce(createUploadRefusal(415, 'unsupported_media'));
    await addCapture('video');

    await syncOnce();
    await syncOnce();

    expect([listEntries(), mediaFiles.fileNames.size]).toMatchObject([[{ refusalCode: 'unsupported_media' }], 1]);
  });

  it('marks a file that is missing from the phone', async () => {
    await addCapture('photo');
    mediaFiles.fileNames.clear();

    await syncOnce();

    expect(listEntries()).toMatchObject([{ refusalCode: 'file_missing' }]);
  });

  it('aborts the upload of a discarded file', async () => {
    mediaFiles.upload.mockImplementation(stallUpload);
    await addCapture('video');
    await runForeground(0);

    await getMemberServices().mediaQueue.remove([listEntries()[0].id]);

    expect(mediaFiles.upload.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it('follows a draft that moves to the existing vehicle', async () => {
    const { replica } = getMemberServices();
    const duplicate = { id: randomUUID(), registration: 'LM22HWP' };
    await replica.submit(actions.checkInVehicle(duplicate.id, { registration: 'LM22HWP', siteId: dealership.siteId }));
    await addCapture('photo', { targetVehicle: duplicate });
    vehicle = dealership.checkIn({ registration: 'LM22HWP' });
    await syncOnce();

    await replica.resend(redirectDependants(listRejectedGroups(replica.store.getState().outbox)[0], vehicle.id));
    await syncOnce();

    expect(listServerKinds()).toEqual(['photo']);
  });
});

describe('analysis', () => {
  const getLocalDraft = () => getMemberServices().replica.store.getState().view.vehicles.get(vehicle.id).damageItems[0];

  it('is not requested for a photo', async () => {
    await addCapture('photo');

    await syncOnce();

    expect(backend.analyseMedia).not.toHaveBeenCalled();
  });

  it('is requested again, without a second upload, when the request is lost', async () => {
    backend.analyseMedia.mockReturnValueOnce('offline');
    await addCapture('audio');

    await syncOnce();
    await syncOnce();

    expect([getLocalDraft().aiStatus, mediaFiles.upload.mock.calls.length]).toEqual(['done', 1]);
  });

  it('leaves the queue when it fails on the server', async () => {
    backend.transcription = { status: 'failed', transcript: '' };
    await addCapture('audio');

    await syncOnce();

    expect([getLocalDraft().aiStatus, listEntries()]).toEqual(['failed', []]);
  });
});

describe('persistence', () => {
  it('uploads from the background task after a restart', async () => {
    await addCapture('photo');

    await runBackgroundSync(createServices(adapters));

    expect(listServerKinds()).toEqual(['photo']);
  });

  it("hides a member's files from the next member", async () => {
    await addCapture('photo');
    await services.signOut();

    await signIn(dealership.addMember('manager'));

    expect(listEntries()).toEqual([]);
  });

  it('uploads when the member signs in again', async () => {
    await addCapture('photo');
    await services.signOut();
    await signIn(dealership.admin);

    await syncOnce();

    expect(listServerKinds()).toEqual(['photo']);
  });
});
