import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { actions, MAX_MEDIA_BYTES } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { inspectUpload } from '../src/services/inspectUpload';
import { sendRequest } from './support/apiClient';
import { buildForm, buildPhoto, buildRecording, createMediaScenario, listStoredFileNames } from './support/media';
import { startTestServer } from './support/startTestServer';

const photo = await buildPhoto();
const pngPhoto = await buildPhoto('png');
let server, scenario;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  scenario = await createMediaScenario(server);
});

const listMedia = async () => (await scenario.admin.getVehicle(scenario.vehicleId)).media;

/** Sends the fields and the first bytes of the file, and leaves the request open. */
function startUpload(kind, headers = {}) {
  const request = createRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${scenario.admin.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      ...headers,
    },
  });
  for (const [name, value] of Object.entries({ id: randomUUID(), vehicleId: scenario.vehicleId, kind }))
    request.write(`--boundary\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`);
  request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n');
  request.write(photo);
  return request;
}

async function readStatus(request) {
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

describe('an accepted upload', () => {
  it('reaches phones in the next pull', async () => {
    const { cursor } = await scenario.admin.pull();

    const { body } = await scenario.uploadFile('photo', photo);

    expect((await scenario.admin.pull(cursor)).vehicles[0].media).toMatchObject([
      { ...body, kind: 'photo', contentType: 'image/jpeg', sizeBytes: photo.length, uploaded: true },
    ]);
  });

  it.each([
    ['photo', 'image/png', pngPhoto],
    ['audio', 'audio/mp4', buildRecording()],
    ['video', 'video/mp4', buildRecording()],
  ])('of kind %s is stored as %s', async (kind, contentType, file) => {
    await scenario.uploadFile(kind, file);

    expect(await listMedia()).toMatchObject([{ contentType }]);
  });

  it('may send the file before the other fields', async () => {
    const form = buildForm({ file: photo, kind: 'photo', vehicleId: scenario.vehicleId, id: randomUUID() });

    expect((await scenario.admin.request('POST', '/media', form)).status).toBe(200);
  });

  it('keeps the first file when its id is repeated', async () => {
    const { body } = await scenario.uploadFile('photo', photo);

    await scenario.uploadFile('photo', pngPhoto, body.id);

    const download = await scenario.downloadFile(`/media/${body.id}`);
    expect(photo.equals(Buffer.from(await download.arrayBuffer()))).toBe(true);
  });

  it('is stored once when repeated concurrently', async () => {
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => scenario.uploadFile('photo', photo, id)));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(await listMedia()).toHaveLength(1);
  });
});

describe('a refused upload', () => {
  it.each([
    ['an oversized recording', 413, 'too_large', 'audio', buildRecording(MAX_MEDIA_BYTES.audio)],
    ['text labelled as a photo', 415, 'unsupported_media', 'photo', Buffer.from('not a photo')],
    ['a photo labelled as a video', 415, 'unsupported_media', 'video', photo],
    ['an empty file', 415, 'unsupported_media', 'audio', Buffer.alloc(0)],
    ['a truncated JPEG', 415, 'unsupported_media', 'photo', photo.subarray(0, -2000)],
    ['a truncated PNG', 415, 'unsupported_media', 'photo', pngPhoto.subarray(0, -20_000)],
    ['a truncated recording', 415, 'unsupported_media', 'audio', buildRecording().subarray(0, -1)],
    ['a recording cut within its header', 415, 'unsupported_media', 'audio', buildRecording().subarray(0, 12)],
  ])('of %s gives %i and leaves no file', async (_name, status, code, kind, file) => {
    const fileNames = await listStoredFileNames(server);

    expect(await scenario.uploadFile(kind, file)).toMatchObject({ status, body: { code } });
    expect(await listStoredFileNames(server)).toEqual(fileNames);
  });

  it('is answered before the body ends when Content-Length is over the limit', async () => {
    expect(await readStatus(startUpload('photo', { 'Content-Length': 2 * MAX_MEDIA_BYTES.photo }))).toBe(413);
  });

  it('is answered as soon as a body of unknown length passes the limit', async () => {
    const request = startUpload('audio');

    request.write(Buffer.alloc(MAX_MEDIA_BYTES.audio));

    expect(await readStatus(request)).toBe(413);
  });

  it('applies the limit of a kind that follows the file', async () => {
    const file = buildRecording(MAX_MEDIA_BYTES.audio);
    const form = buildForm({ file, kind: 'audio', vehicleId: scenario.vehicleId, id: randomUUID() });

    expect((await scenario.admin.request('POST', '/media', form)).status).toBe(413);
  });

  it('leaves no file when the connection drops', async () => {
    const request = startUpload('photo');
    await expect.poll(() => listStoredFileNames(server)).toContain('upload');

    await once(request.destroy(), 'error');

    await expect.poll(() => listStoredFileNames(server)).not.toContain('upload');
  });

  it('gives 400 for a form with no closing boundary', async () => {
    expect(await readStatus(startUpload('photo').end())).toBe(400);
  });

  it('gives 422 without a file', async () => {
    expect((await scenario.admin.request('POST', '/media', { kind: 'photo' })).status).toBe(422);
  });

  it('gives 422 for an id that is not a UUID', async () => {
    expect((await scenario.uploadFile('photo', photo, '../photo')).status).toBe(422);
  });

  it('gives 401 without a session', async () => {
    expect((await sendRequest(server.url, 'POST', '/media', buildForm({ file: photo }))).status).toBe(401);
  });

  it('gives 404 for a vehicle that the member cannot see', async () => {
    const valeter = await scenario.addMember('process_user');

    expect((await scenario.uploadFile('photo', photo, randomUUID(), valeter)).status).toBe(404);
  });

  it("gives 409 for another vehicle's media id", async () => {
    const { body } = await scenario.uploadFile('photo', photo);
    const otherVehicle = await scenario.checkIn({ registration: 'XY70ZZZ' });
    const form = buildForm({ id: body.id, vehicleId: otherVehicle.id, kind: 'photo', file: photo });

    expect((await scenario.admin.request('POST', '/media', form)).status).toBe(409);
  });
});

it('reports an unwritable thumbnail as a storage failure, and not as a corrupt photo', async () => {
  const { mediaStorage, logger } = server.dependencies;

  const inspection = mediaStorage.withTemporaryDirectory(async (directory) => {
    await writeFile(`${directory}/upload`, photo);
    await mkdir(`${directory}/upload.jpg`);
    return inspectUpload(`${directory}/upload`, 'photo', logger);
  });

  await expect(inspection).rejects.toMatchObject({ code: 'EISDIR' });
});

describe('after the trial ends', () => {
  const endTrial = () =>
    server.executeSql('UPDATE workspaces SET trial_ends_at = now() WHERE workspace_id = $1', [scenario.workspaceId]);

  it('accepts the photo of damage that was reported before', async () => {
    const id = randomUUID();
    const report = { source: 'photo', mediaIds: [id] };
    await scenario.admin.performAction(actions.reportDamage(scenario.vehicleId, randomUUID(), report));
    await endTrial();

    expect((await scenario.uploadFile('photo', photo, id)).status).toBe(200);
  });

  it('refuses a new photo', async () => {
    await endTrial();

    expect(await scenario.uploadFile('photo', photo)).toMatchObject({ status: 403, body: { code: 'read_only' } });
  });
});
