import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { createJsonStorage } from '@/services/storage/createJsonStorage';
import { createMemberStorage } from '@/services/storage/layout';
import { openReplica } from '@/services/sync/openReplica';
import { createMemoryKeyValueStorage } from '../../../dev/stand-ins/createMemoryStorage';
import { createTestDealership } from '../support/createTestDealership';

/** As on iOS with a full disk: the in-memory manifest changes, and then writing it fails. */
function rejectAfterWrite(write) {
  return async (items) => {
    await write(items);
    throw new Error('Failed to write manifest file.');
  };
}

it('does not restore an operation that was reported as not saved', async () => {
  const dealership = createTestDealership();
  const vehicle = dealership.checkIn();
  const { workspace, settings } = dealership.getState();
  const { uid } = dealership.admin;
  const keyValueStorage = createMemoryKeyValueStorage();
  const storage = createMemberStorage(createJsonStorage(keyValueStorage, ''), { workspaceId: workspace.id, uid });
  const options = { storage, clock: { getNow: () => new Date().toISOString() }, uid, createId: randomUUID };
  const replica = await openReplica(options);
  await replica.applyPage({ workspace, settings, vehicles: [vehicle], removedVehicleIds: [], clockEntries: [] });
  keyValueStorage.multiSet = rejectAfterWrite(keyValueStorage.multiSet);
  keyValueStorage.multiRemove = rejectAfterWrite(keyValueStorage.multiRemove);

  const result = await replica.submit(actions.addComment(vehicle.id, { text: 'Keys are in the office' }));

  expect(result).toEqual({ ok: false, code: 'storage_failed' });
  expect((await openReplica(options)).store.getState().outbox).toEqual([]);
});
