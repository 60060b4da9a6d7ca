import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { createJsonStorage } from '@/services/storage/createJsonStorage';
import { createMemberStorage } from '@/services/storage/layout';
import { openReplica } from '@/services/sync/openReplica';
import { createMemoryKeyValueStorage } from '../../../dev/stand-ins/createMemoryStorage';
import { createTestDealership } from '../support/createTestDealership';

let dealership, replica, vehicle, otherVehicle;

function applyPage(fields) {
  return replica.applyPage({
    workspace: dealership.getState().workspace,
    vehicles: [],
    removedVehicleIds: [],
    clockEntries: [],
    cursor: 'cursor',
    hasMore: false,
    isReset: false,
    serverTime: new Date().toISOString(),
    ...fields,
  });
}

const getViewVehicle = ({ id }) => replica.store.getState().view.vehicles.get(id);

beforeEach(async () => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn();
  otherVehicle = dealership.checkIn({ registration: 'KL56MNP' });
  const { workspace, settings } = dealership.getState();
  const { uid } = dealership.admin;
  const root = createJsonStorage(createMemoryKeyValueStorage(), '');
  replica = await openReplica({
    storage: createMemberStorage(root, { workspaceId: workspace.id, uid }),
    clock: { getNow: () => new Date().toISOString() },
    uid,
    createId: randomUUID,
  });
  await applyPage({ settings, vehicles: [vehicle, otherVehicle] });
  await replica.submit(actions.updateVehicle(vehicle.id, { registration: 'RS78TUV' }));
});

describe('a pull while an operation waits', () => {
  it('keeps the identity of the predicted vehicle when another vehicle changes', async () => {
    const predictedVehicle = getViewVehicle(vehicle);

    await applyPage({ vehicles: [{ ...otherVehicle, make: 'Ford' }] });

    expect(getViewVehicle(vehicle)).toBe(predictedVehicle);
    expect(getViewVehicle(otherVehicle).make).toBe('Ford');
  });

  it('replays the operation over its own pulled vehicle', async () => {
    await applyPage({ vehicles: [{ ...vehicle, make: 'Ford' }] });

    expect(getViewVehicle(vehicle)).toMatchObject({ make: 'Ford', registration: 'RS78TUV' });
  });

  it("keeps the identity of one predicted vehicle when another's operation is replayed", async () => {
    await replica.submit(actions.takeKeys(otherVehicle.id));
    const predictedVehicle = getViewVehicle(vehicle);

    await applyPage({ vehicles: [{ ...otherVehicle, make: 'Ford' }] });

    expect(getViewVehicle(vehicle)).toBe(predictedVehicle);
    expect(getViewVehicle(otherVehicle)).toMatchObject({ make: 'Ford', keyHolderUid: dealership.admin.uid });
  });

  it('withdraws the prediction when another vehicle takes the registration', async () => {
    await applyPage({ vehicles: [{ ...otherVehicle, registration: 'RS78TUV' }] });

    expect(getViewVehicle(vehicle).registration).toBe('AB12CDE');
  });

  it('drops a removed vehicle', async () => {
    await applyPage({ removedVehicleIds: [otherVehicle.id] });

    expect(getViewVehicle(otherVehicle)).toBeUndefined();
  });
});
