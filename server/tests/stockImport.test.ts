import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { endTrial } from './support/accountRequests';
import { createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';
import { buildCsv, buildStockRows, buildUploadForm } from './support/stockFiles';

const STOCK_FILE = buildCsv(buildStockRows(3));

let server;
let dealership;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void (dealership = await createDealership(server)));

function previewFile(content, { mapping = undefined, client = dealership.admin } = {}) {
  return client.request('POST', '/imports/vehicles/preview', buildUploadForm(content, mapping));
}

async function importFile(content, { client = dealership.admin, ...options } = {}) {
  const vehicles = (await previewFile(content)).body.rows.map((row) => row.vehicle);
  const batch = { siteId: dealership.siteId, prepPlanId: null, isReady: false, vehicles, ...options };
  return client.request('POST', '/imports/vehicles', batch);
}

const listVehicles = async () => (await dealership.admin.pull()).vehicles;

describe('POST /imports/vehicles/preview', () => {
  it('returns the columns and rows', async () => {
    expect((await previewFile('VRM,Alarm,Mileage,KeyTagNo\nab12 cde,7731,"41,260 miles",117')).body).toEqual({
      columns: [
        { header: 'VRM', field: 'registration' },
        { header: 'Alarm', field: null },
        { header: 'Mileage', field: 'mileage' },
        { header: 'KeyTagNo', field: 'keyTag' },
      ],
      rows: [
        {
          rowNumber: 2,
          status: 'new',
          vehicle: expect.objectContaining({ registration: 'AB12CDE', mileage: 41_260, keyTag: '117', make: null }),
        },
      ],
    });
  });

  it('writes nothing', async () => {
    await previewFile(STOCK_FILE);
    expect(await listVehicles()).toEqual([]);
  });

  it('marks active and repeated registrations as duplicates', async () => {
    await dealership.checkIn({ registration: 'AB12CDE' });
    expect((await previewFile('Reg\nAB12 CDE\nCD34EFG\ncd34 efg')).body.rows).toMatchObject([
      { status: 'duplicate', message: 'Already checked in.' },
      { status: 'new' },
      { status: 'duplicate', message: 'Same registration as row 3.' },
    ]);
  });

  it('ignores the vehicles of another workspace', async () => {
    await (await createDealership(server)).checkIn({ registration: 'AB12CDE' });
    expect((await previewFile('Reg\nAB12CDE')).body.rows[0].status).toBe('new');
  });

  it('uses a changed column mapping', async () => {
    const { body } = await previewFile('Car,Make\nAB12CDE,Ford', { mapping: '{"registration":0}' });
    expect(body.rows).toMatchObject([{ status: 'new', vehicle: { registration: 'AB12CDE', make: null } }]);
  });

  it.each(['{', '{"alarmCode":1}', '{"registration":9}'])('refuses the mapping %s', async (mapping) => {
    expect((await previewFile('Reg\nAB12CDE', { mapping })).status).toBe(422);
  });

  it('refuses a request without a file', async () => {
    expect((await dealership.admin.request('POST', '/imports/vehicles/preview', {})).status).toBe(422);
  });

  it('names the size limit', async () => {
    const response = await previewFile(Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));
    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('larger than 5 MB') } });
  });

  it('refuses a process user', async () => {
    expect((await previewFile(STOCK_FILE, { client: await dealership.addMember('process_user') })).status).toBe(403);
  });
});

describe('POST /imports/vehicles', () => {
  it('queues the prep plan with its standard jobs', async () => {
    const { prepPlans } = (await dealership.admin.getState()).settings;
    await importFile('Reg\nAB12CDE', { prepPlanId: prepPlans.find((plan) => plan.name === 'Used retail').id });

    const [vehicle] = await listVehicles();
    expect(vehicle.processes.map((process) => process.state).sort()).toEqual(['active', 'pending', 'pending']);
    expect(vehicle.jobs).toHaveLength(3);
  });

  it('marks cars that are already ready', async () => {
    await importFile('Reg\nAB12CDE', { isReady: true });
    expect(await listVehicles()).toMatchObject([{ status: 'ready', isImportedReady: true, jobs: [] }]);
  });

  it('adds nothing the second time', async () => {
    await importFile(STOCK_FILE);
    expect((await importFile(STOCK_FILE)).body).toEqual({ importedCount: 0, duplicateCount: 3 });
  });

  it('adds each car once when two imports run at once', async () => {
    await Promise.all([importFile(STOCK_FILE), importFile(STOCK_FILE)]);
    expect(await listVehicles()).toHaveLength(3);
  });

  it('skips a registration that is repeated within a batch', async () => {
    expect((await importFile('Reg\nAB12CDE\nAB12CDE')).body).toEqual({ importedCount: 1, duplicateCount: 1 });
  });

  it.each(['siteId', 'prepPlanId'])('refuses an unknown %s', async (field) => {
    expect((await importFile(STOCK_FILE, { [field]: randomUUID() })).status).toBe(404);
  });

  it('refuses a process user', async () => {
    expect((await importFile(STOCK_FILE, { client: await dealership.addMember('process_user') })).status).toBe(403);
  });

  it('refuses a workspace whose trial has ended', async () => {
    await endTrial(server, dealership);
    expect(await importFile(STOCK_FILE)).toMatchObject({ status: 403, body: { code: 'read_only' } });
  });
});

describe('look-ups of imported cars', () => {
  async function startWorkerServer(findVehicle) {
    const workerServer = await startTestServer({ hasWorker: true, providers: { vehicleRecords: { findVehicle } } });
    onTestFinished(() => workerServer.stop());
    dealership = await createDealership(workerServer);
    return workerServer;
  }

  it('are not requested without a provider', async () => {
    await importFile('Reg\nAB12CDE');
    expect(await listVehicles()).toMatchObject([{ lookupPending: false }]);
  });

  it('fill only the fields that the file left empty', async () => {
    await startWorkerServer(async () => ({ make: 'FORD', colour: 'BLUE' }));
    await importFile('Reg,Colour\nAB12CDE,Deep Impact');
    await expect.poll(listVehicles).toMatchObject([{ make: 'FORD', colour: 'Deep Impact', lookupPending: false }]);
  });

  it('continue past a registration that keeps failing', async () => {
    await startWorkerServer((registration) =>
      registration === 'AB12CDE' ? Promise.reject(new Error('status 500')) : null,
    );
    await importFile('Reg\nAB12CDE\nCD34EFG');

    const listPendingVehicles = async () => (await listVehicles()).filter((vehicle) => vehicle.lookupPending);
    await expect.poll(listPendingVehicles).toMatchObject([{ registration: 'AB12CDE' }]);
  });

  it('do not wait behind the larger import of another workspace', async () => {
    const workerServer = await startWorkerServer(async () => null);
    const largeDealership = dealership;
    await importFile(buildCsv(buildStockRows(100)));
    dealership = await createDealership(workerServer);

    await importFile('Reg\nAB12CDE');

    await expect.poll(listVehicles).toMatchObject([{ lookupPending: false }]);
    expect((await largeDealership.admin.pull()).vehicles).toContainEqual(
      expect.objectContaining({ lookupPending: true }),
    );
  });

  it('run one at a time and let an offline check-in pass', async () => {
    const requestedRegistrations = [];
    let releaseImportLookups;
    const blockedLookup = new Promise((resolve) => (releaseImportLookups = () => resolve(null)));
    await startWorkerServer(async (registration) => {
      requestedRegistrations.push(registration);
      return registration === 'AB12CDE' ? null : blockedLookup;
    });
    onTestFinished(releaseImportLookups);
    await importFile(buildCsv(buildStockRows(50)));
    await expect.poll(() => requestedRegistrations).toHaveLength(1);

    await dealership.checkIn({ registration: 'AB12CDE', lookupPending: true });

    await expect.poll(() => requestedRegistrations).toEqual([expect.stringMatching(/^YK19/), 'AB12CDE']);
  });
});
