import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { buildPhoto, buildRecording, createMediaScenario } from './support/media';
import { startTestServer } from './support/startTestServer';

const photo = await buildPhoto();
let server, scenario, photoPath;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  scenario = await createMediaScenario(server);
  photoPath = `/media/${(await scenario.uploadFile('photo', photo)).body.id}`;
});

it('serves a file with its detected content type', async () => {
  expect((await scenario.downloadFile(photoPath)).headers.get('Content-Type')).toBe('image/jpeg');
});

it('serves a byte range', async () => {
  const response = await scenario.downloadFile(photoPath, { Range: 'bytes=0-1' });

  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer()).toString('hex')).toBe('ffd8');
});

it('refuses a range beyond the end of the file', async () => {
  expect((await scenario.downloadFile(photoPath, { Range: 'bytes=99999999-' })).status).toBe(416);
});

it('serves a thumbnail 480 pixels wide', async () => {
  const response = await scenario.downloadFile(`${photoPath}/thumbnail`);

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 480, height: 360 });
});

it('has no thumbnail for audio', async () => {
  const { body } = await scenario.uploadFile('audio', buildRecording());

  const response = await scenario.admin.request('GET', `/media/${body.id}/thumbnail`);

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it("serves an archived vehicle's media", async () => {
  await server.executeSql("UPDATE vehicles SET status = 'archived' WHERE id = $1", [scenario.vehicleId]);

  expect((await scenario.downloadFile(photoPath)).status).toBe(200);
});

it.each(['', '/thumbnail'])("does not find another workspace's /media/{id}%s", async (suffix) => {
  const otherScenario = await createMediaScenario(server);

  expect((await otherScenario.downloadFile(photoPath + suffix)).status).toBe(404);
});

it('does not find the media of a vehicle that the member cannot see', async () => {
  const valeter = await scenario.addMember('process_user');

  expect((await valeter.request('GET', photoPath)).status).toBe(404);
});
