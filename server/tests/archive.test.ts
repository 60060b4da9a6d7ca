import { randomUUID } from 'node:crypto';
import { actions, addMs, combineActions, createVehicleSearchKey } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { archiveIdleVehicles } from '../src/services/archive';
import { sendRequest } from './support/apiClient';
import { createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

let server, dealership;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  dealership = await createDealership(server);
});
afterAll(() => server.stop());

async function addArchivedVehicle(fields = {}) {
  const vehicle = await dealership.checkIn(fields);
  await dealership.admin.performAction(actions.archiveVehicle(vehicle.id));
  return vehicle;
}

/** Checks in `count` vehicles and applies `createAction` to each, all with one timestamp. */
function addVehicles(count, createAction) {
  const vehicleActions = Array.from({ length: count }, (_, index) => {
    const vehicleId = randomUUID();
    const input = { registration: `AB${index}`, siteId: dealership.siteId };
    return combineActions(actions.checkInVehicle(vehicleId, input), createAction(vehicleId));
  });
  return dealership.admin.performAction(combineActions(...vehicleActions));
}

function requestPage(query = {}, client = dealership.admin) {
  return client.request('GET', `/archive/vehicles?${new URLSearchParams(query)}`);
}

async function searchRegistrations(search = '', client = dealership.admin) {
  return (await requestPage({ search }, client)).body.vehicles.map((vehicle) => vehicle.registration);
}

describe('search', () => {
  it('lists the most recently archived vehicle first', async () => {
    await addArchivedVehicle();
    await addArchivedVehicle({ registration: 'YK71RTO' });

    expect(await searchRegistrations()).toEqual(['YK71RTO', 'AB12CDE']);
  });

  it('omits active vehicles', async () => {
    await dealership.checkIn();

    expect(await searchRegistrations()).toEqual([]);
  });

  it.each(['yk71 rto', '7I RT0', 'u-104', 'nissan qashqai'])('matches the search text "%s"', async (searchText) => {
    await addArchivedVehicle();
    await addArchivedVehicle({ registration: 'YK71RTO', stockNo: 'U10482', make: 'NISSAN', model: 'Qashqai' });

    expect(await searchRegistrations(searchText)).toEqual(['YK71RTO']);
  });

  it.each(['%', '_', "'"])('treats %s as literal text', async (searchText) => {
    await addArchivedVehicle();

    expect(await searchRegistrations(searchText)).toEqual([]);
  });

  it('stores the search key that the phone computes', async () => {
    const vehicle = await dealership.checkIn({ stockNo: 'io 4.1', make: 'Mercedes-Benz', model: 'Vito Tourer' });

    const { rows } = await server.dependencies.database.read(dealership.workspaceId, (transaction) =>
      transaction.query('SELECT search_key FROM vehicles'),
    );

    expect(rows).toEqual([{ search_key: createVehicleSearchKey(vehicle) }]);
  });

  it('returns each vehicle once across pages with equal timestamps', async () => {
    await addVehicles(60, actions.archiveVehicle);

    const firstPage = (await requestPage()).body;
    const secondPage = (await requestPage({ cursor: firstPage.nextCursor })).body;

    expect([firstPage.vehicles.length, secondPage.vehicles.length, secondPage.nextCursor]).toEqual([50, 10, null]);
    expect(new Set([...firstPage.vehicles, ...secondPage.vehicles].map(({ id }) => id)).size).toBe(60);
  });

  it('limits a process user to vehicles with jobs in their processes', async () => {
    await addArchivedVehicle({ processes: ['Valet'] });
    await addArchivedVehicle({ registration: 'YK71RTO', processes: ['Workshop'] });
    const valeter = await dealership.addMember('process_user', { processes: ['Valet'] });

    expect(await searchRegistrations('', valeter)).toEqual(['AB12CDE']);
  });

  it('limits a process user to their sites', async () => {
    await addArchivedVehicle({ processes: ['Valet'] });
    const valeter = await dealership.addMember('process_user', { processes: ['Valet'], siteIds: [randomUUID()] });

    expect(await searchRegistrations('', valeter)).toEqual([]);
  });

  it('returns nothing from another workspace', async () => {
    await addArchivedVehicle();

    expect(await searchRegistrations('AB12CDE', (await createDealership(server)).admin)).toEqual([]);
  });

  it.each([{ cursor: 'yesterday' }, { search: 'A'.repeat(201) }, { search: 'A\0' }])(
    'rejects invalid query %#',
    async (query) => {
      expect((await requestPage(query)).status).toBe(422);
    },
  );

  it('requires authentication', async () => {
    expect((await sendRequest(server.url, 'GET', '/archive/vehicles')).status).toBe(401);
  });
});

describe('one vehicle', () => {
  const requestVehicle = ({ id }, client = dealership.admin) => client.request('GET', `/archive/vehicles/${id}`);

  it('includes its jobs', async () => {
    const vehicle = await addArchivedVehicle({ processes: ['Valet'] });

    expect((await requestVehicle(vehicle)).body).toMatchObject({ status: 'archived', jobs: [{ title: 'Full valet' }] });
  });

  it('is not found outside the scope of a process user', async () => {
    const vehicle = await addArchivedVehicle({ processes: ['Workshop'] });
    const valeter = await dealership.addMember('process_user', { processes: ['Valet'] });

    expect((await requestVehicle(vehicle, valeter)).status).toBe(404);
  });

  it('is not found from another workspace', async () => {
    const vehicle = await addArchivedVehicle();

    expect((await requestVehicle(vehicle, (await createDealership(server)).admin)).status).toBe(404);
  });

  it('returns to the pull when restored', async () => {
    const vehicle = await addArchivedVehicle({ processes: ['Valet'] });

    await dealership.admin.performAction(actions.restoreVehicle(vehicle.id));

    expect((await dealership.admin.getVehicle(vehicle.id)).status).toBe('in_prep');
  });

  it('is not restored while its registration is active', async () => {
    const vehicle = await addArchivedVehicle();
    const activeVehicle = await dealership.checkIn();

    const results = await dealership.admin.attemptAction(actions.restoreVehicle(vehicle.id));

    expect(results).toMatchObject([{ code: 'duplicate_registration', existingId: activeVehicle.id }]);
  });
});

describe('automatic archiving', () => {
  const runAfterDays = (dayCount) =>
    archiveIdleVehicles(server.dependencies, addMs(new Date().toISOString(), dayCount * 86_400_000));

  beforeEach(() => dealership.admin.performAction(actions.updateWorkspace({ autoArchiveDays: 7 })));

  it('archives a vehicle that has been ready for autoArchiveDays', async () => {
    await addVehicles(1, actions.markVehicleComplete);

    await runAfterDays(7);

    expect(await searchRegistrations()).toEqual(['AB0']);
  });

  it('keeps a ready vehicle that changed more recently', async () => {
    await addVehicles(1, actions.markVehicleComplete);

    await runAfterDays(6);

    expect(await searchRegistrations()).toEqual([]);
  });

  it('keeps an unfinished vehicle', async () => {
    await dealership.checkIn({ processes: ['Valet'] });

    await runAfterDays(8);

    expect(await searchRegistrations()).toEqual([]);
  });

  it('skips a workspace whose trial has ended', async () => {
    await addVehicles(1, actions.markVehicleComplete);

    await runAfterDays(15);

    expect(await searchRegistrations()).toEqual([]);
  });

  it('removes more than one batch from the phones', async () => {
    await addVehicles(101, actions.markVehicleComplete);

    await runAfterDays(7);

    expect((await dealership.admin.getState()).vehicles.size).toBe(0);
  });
});
