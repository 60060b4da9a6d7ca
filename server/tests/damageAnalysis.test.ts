import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { closeDependencies, openDependencies } from '../src/dependencies';
import { startWorker } from '../src/tasks/startWorker';
import { buildPhoto, buildRecording, createMediaScenario } from './support/media';
import { startTestServer } from './support/startTestServer';

const TRANSCRIPT = 'deep scratch rear bumper';
const EXPECTED_ITEM = { area: 'rear_bumper', damageType: 'scratch', severity: 'major', repairType: 'repaint' };
const transcribeFile = vi.fn();
const transcriber = { transcribeFile };
let server, scenario;

function useServer(options) {
  beforeAll(async () => {
    server = await startTestServer(options);
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    transcribeFile.mockReset().mockResolvedValue(TRANSCRIPT);
    scenario = await createMediaScenario(server);
  });
}

/** Transcriptions hang until the returned function is called or the test ends. */
function blockTranscriber() {
  let unblock;
  transcribeFile.mockReturnValue(new Promise((resolve) => (unblock = () => resolve(TRANSCRIPT))));
  onTestFinished(unblock);
  return unblock;
}

const waitForAttemptCount = (count) => expect.poll(() => transcribeFile.mock.calls.length).toBe(count);
const updateDraft = (draftId, fields) =>
  scenario.admin.performAction(actions.updateDamage(scenario.vehicleId, draftId, fields));

describe('with a worker', () => {
  useServer({ hasWorker: true, providers: { transcriber } });

  it('returns the transcript and its items for media with no draft', async () => {
    const { body } = await scenario.uploadFile('audio', buildRecording());

    const response = await scenario.analyseMedia(body.id);

    expect(response.body).toMatchObject({ transcript: TRANSCRIPT, items: [EXPECTED_ITEM] });
  });

  it('stores the result on the draft', async () => {
    const { draftId, mediaId } = await scenario.addVoiceDraft();

    await scenario.analyseMedia(mediaId);

    const draft = await scenario.getDamageItem(draftId);
    expect(draft).toMatchObject({ aiStatus: 'done', transcript: TRANSCRIPT, suggestions: [EXPECTED_ITEM] });
  });

  it('transcribes once and keeps the suggestion ids when repeated', async () => {
    const { draftId, mediaId } = await scenario.addVoiceDraft();
    await scenario.analyseMedia(mediaId);
    const draft = await scenario.getDamageItem(draftId);

    await scenario.analyseMedia(mediaId);

    expect(await scenario.getDamageItem(draftId)).toEqual(draft);
    expect(transcribeFile).toHaveBeenCalledTimes(1);
  });

  it('gives an earlier result to a draft that arrives later', async () => {
    const { body } = await scenario.uploadFile('audio', buildRecording());
    await scenario.analyseMedia(body.id);
    const draftId = randomUUID();
    const report = { source: 'voice', mediaIds: [body.id] };
    await scenario.admin.performAction(actions.reportDamage(scenario.vehicleId, draftId, report));

    await scenario.analyseMedia(body.id);

    expect(await scenario.getDamageItem(draftId)).toMatchObject({ aiStatus: 'done', transcript: TRANSCRIPT });
  });

  it('keeps a transcript that the user edited', async () => {
    const { draftId, mediaId } = await scenario.addVoiceDraft();
    await updateDraft(draftId, { transcript: 'dent on the roof' });

    await scenario.analyseMedia(mediaId);

    const draft = await scenario.getDamageItem(draftId);
    expect(draft).toMatchObject({ transcript: 'dent on the roof', suggestions: [{ area: 'roof' }] });
  });

  it('changes only the status of an item that was confirmed meanwhile', async () => {
    const { draftId, mediaId } = await scenario.addVoiceDraft();
    await updateDraft(draftId, { ...EXPECTED_ITEM, area: 'roof', isConfirmed: true });
    const confirmedItem = await scenario.getDamageItem(draftId);

    await scenario.analyseMedia(mediaId);

    expect(await scenario.getDamageItem(draftId)).toEqual({ ...confirmedItem, aiStatus: 'done' });
  });

  it('suggests nothing for a photo', async () => {
    const { body } = await scenario.uploadFile('photo', await buildPhoto());

    expect((await scenario.analyseMedia(body.id)).body).toEqual({ transcript: '', items: [] });
  });

  it("does not find another workspace's media", async () => {
    const { mediaId } = await (await createMediaScenario(server)).addVoiceDraft();

    expect((await scenario.analyseMedia(mediaId)).status).toBe(404);
  });

  it('retries when called again after a failure', async () => {
    const { draftId, mediaId } = await scenario.addVoiceDraft();
    transcribeFile.mockRejectedValueOnce(new Error('decoder crashed'));
    await scenario.analyseMedia(mediaId);
    expect((await scenario.getDamageItem(draftId)).aiStatus).toBe('failed');

    await scenario.analyseMedia(mediaId);

    expect((await scenario.getDamageItem(draftId)).aiStatus).toBe('done');
  });

  it('runs other tasks while a backlog is transcribed two at a time', async () => {
    const unblock = blockTranscriber();
    const drafts = await Promise.all(Array.from({ length: 9 }, () => scenario.addVoiceDraft()));
    const response = scenario.analyseMedia(...drafts.map((draft) => draft.mediaId));
    await waitForAttemptCount(2);

    const { id } = await scenario.checkIn({ registration: 'XY70ZZZ', lookupPending: true });

    await expect.poll(async () => (await scenario.admin.getVehicle(id)).lookupPending).toBe(false);
    expect(transcribeFile).toHaveBeenCalledTimes(2);
    unblock();
    await response;
  });
});

describe('with the worker on its own database connections', () => {
  useServer();

  async function startSeparateWorker(providers) {
    const dependencies = await openDependencies(server.dependencies.config, { ...server.dependencies, ...providers });
    const worker = await startWorker(dependencies);
    onTestFinished(() => worker.stop().then(() => closeDependencies(dependencies)));
  }

  it('returns the result', async () => {
    await startSeparateWorker({ transcriber });
    const { mediaId } = await scenario.addVoiceDraft();

    expect((await scenario.analyseMedia(mediaId)).body.transcript).toBe(TRANSCRIPT);
  });

  it('marks the draft failed when the worker has no recognizer', async () => {
    await startSeparateWorker({ transcriber: null });
    const { draftId, mediaId } = await scenario.addVoiceDraft();

    expect(await scenario.analyseMedia(mediaId)).toMatchObject({ status: 422, body: { code: 'analysis_failed' } });
    expect((await scenario.getDamageItem(draftId)).aiStatus).toBe('failed');
  });
});

describe('with no worker', () => {
  useServer({ environment: { ANALYSIS_WAIT_SECONDS: '1' } });

  it('times out and leaves the draft queued', async () => {
    const { draftId, mediaId } = await scenario.addVoiceDraft();

    expect(await scenario.analyseMedia(mediaId)).toMatchObject({ status: 504, body: { code: 'analysis_timeout' } });
    expect((await scenario.getDamageItem(draftId)).aiStatus).toBe('queued');
  });
});
