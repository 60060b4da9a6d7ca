import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { actions } from '@prepline/domain';
import { addDays } from 'date-fns';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { enqueueTasks } from '../src/queries/tasks';
import { pruneMedia } from '../src/services/pruneMedia';
import { buildPhoto, createMediaScenario, listStoredFileNames } from './support/media';
import { startTestServer } from './support/startTestServer';

const photo = await buildPhoto();
let server, scenario;

beforeEach(async () => {
  server = await startTestServer({ hasWorker: true });
  scenario = await createMediaScenario(server);
});
afterEach(() => server.stop());

const pruneAfterDays = (dayCount) => pruneMedia(server.dependencies, addDays(new Date(), dayCount));

async function writeStrayFile(storageKey) {
  const path = server.dependencies.mediaStorage.getPath(storageKey);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, 'stray');
}

it('prunes an upload that no damage item holds after 30 days', async () => {
  await scenario.uploadFile('photo', photo);

  await pruneAfterDays(31);

  expect((await scenario.admin.getVehicle(scenario.vehicleId)).media).toEqual([]);
  expect(await listStoredFileNames(server)).toEqual([]);
});

it('keeps a more recent upload and its thumbnail', async () => {
  const { body } = await scenario.uploadFile('photo', photo);

  await pruneAfterDays(29);

  expect(await listStoredFileNames(server)).toEqual([body.id, `${body.id}.thumbnail`]);
});

it("prunes a discarded draft's recording and keeps an open draft's", async () => {
  const discarded = await scenario.addVoiceDraft();
  const open = await scenario.addVoiceDraft();
  await scenario.admin.performAction(actions.discardDamageDraft(scenario.vehicleId, discarded.draftId));

  await pruneAfterDays(31);

  expect(await listStoredFileNames(server)).toEqual([open.mediaId]);
});

it.each([
  [0, ['uncommitted', 'upload']],
  [2, []],
])("after %i days, a killed process's files are %j", async (dayCount, expectedFileNames) => {
  await writeStrayFile('tmp/abandoned/upload');
  await writeStrayFile(`${scenario.workspaceId}/uncommitted`);

  await pruneAfterDays(dayCount);

  expect(await listStoredFileNames(server)).toEqual(expectedFileNames);
});

it("deletes one workspace's files and no other's", async () => {
  const { workspaceId } = scenario;
  await scenario.addVoiceDraft();
  const kept = await (await createMediaScenario(server)).addVoiceDraft();

  await server.dependencies.database.write(workspaceId, (transaction) =>
    enqueueTasks(transaction, 'delete_workspace_media', [{ payload: { workspaceId } }]),
  );

  await expect.poll(() => listStoredFileNames(server)).toEqual([kept.mediaId]);
});
