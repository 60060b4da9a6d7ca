import express from 'express';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { parseDvsaVehicle } from '../src/providers/vehicleRecords/parseDvsaVehicle';
import { createDealership } from './support/createDealership';
import { listenOnLoopback } from './support/listenOnLoopback';
import { startTestServer } from './support/startTestServer';

const TODAY = '2027-01-09';
const PASSED_TEST = {
  completedDate: '2026-03-10T09:00:00.000Z',
  testResult: 'PASSED',
  expiryDate: '2027-03-14',
  odometerValue: '38412',
  odometerUnit: 'MI',
  odometerResultType: 'READ',
  defects: [],
};
const FAILED_TEST = {
  ...PASSED_TEST,
  completedDate: '2027-01-05T09:00:00.000Z',
  testResult: 'FAILED',
  expiryDate: null,
};
const FOCUS = {
  make: 'FORD',
  model: 'FOCUS',
  primaryColour: 'Blue',
  fuelType: 'Petrol',
  manufactureDate: '2019-03-15',
  hasOutstandingRecall: 'Unknown',
  motTests: [PASSED_TEST],
};

let provider, server, dealership, queuedResponses, vehicleRequests;
const tokenRequests = [];

beforeAll(async () => {
  provider = await listenOnLoopback(
    express()
      .post('/token', express.urlencoded(), (request, response) =>
        response.json({ access_token: `token-${tokenRequests.push(request.body)}`, expires_in: 1199 }),
      )
      .get('/v1/trade/vehicles/registration/:registration', (request, response) => {
        vehicleRequests.push({ ...request.params, ...request.headers });
        const [status, body] = queuedResponses.shift() ?? [200, FOCUS];
        response.status(status).json(body);
      }),
  );
  const environment = {
    DVSA_CLIENT_ID: 'id',
    DVSA_CLIENT_SECRET: 'secret',
    DVSA_API_KEY: 'key',
    DVSA_TOKEN_URL: `${provider.url}/token`,
    DVSA_BASE_URL: provider.url,
  };
  server = await startTestServer({ environment, hasWorker: true });
});
afterAll(() => Promise.all([server.stop(), provider.close()]));
beforeEach(async () => {
  queuedResponses = [];
  vehicleRequests = [];
  dealership = await createDealership(server);
});

const lookUpVehicle = () => dealership.admin.request('GET', '/lookup/vehicle?reg=ab12%20cde');
const parseTests = (...motTests) => parseDvsaVehicle({ ...FOCUS, motTests }, TODAY);

it('returns the check-in fields', async () => {
  expect((await lookUpVehicle()).body).toMatchObject({
    make: 'FORD',
    model: 'FOCUS',
    colour: 'BLUE',
    fuelType: 'PETROL',
    year: 2019,
    testExpiry: '2027-03-14',
  });
});

it('sends the normalised registration, the API key and a client-credentials token', async () => {
  await lookUpVehicle();

  expect(vehicleRequests).toMatchObject([
    { registration: 'AB12CDE', 'x-api-key': 'key', authorization: `Bearer token-${tokenRequests.length}` },
  ]);
  expect(tokenRequests[0]).toEqual({
    grant_type: 'client_credentials',
    client_id: 'id',
    client_secret: 'secret',
    scope: 'https://tapi.dvsa.gov.uk/.default',
  });
});

it('reuses a token until it expires', async () => {
  await lookUpVehicle();
  await lookUpVehicle();

  expect(vehicleRequests[1].authorization).toBe(vehicleRequests[0].authorization);
});

it('retries with a new token when the provider reports it expired', async () => {
  queuedResponses.push([403, { errorCode: 'MOTH-FB-02' }]);

  expect((await lookUpVehicle()).status).toBe(200);
  expect(vehicleRequests[1].authorization).not.toBe(vehicleRequests[0].authorization);
});

it.for([
  [404, 'MOTH-NF-01', 'vehicle_not_found'],
  [400, 'MOTH-IV-03', 'vehicle_not_found'],
  [404, 'MOTH-NF-02', 'lookup_unavailable'],
  [429, 'MOTH-RL-02', 'lookup_unavailable'],
  [500, 'MOTH-UN-01', 'lookup_unavailable'],
])('maps status %i with %s to %s', async ([status, errorCode, expectedCode]) => {
  queuedResponses.push([status, { errorCode }]);

  expect((await lookUpVehicle()).body.code).toBe(expectedCode);
});

it('fills a pending vehicle after an outage ends', async () => {
  queuedResponses.push([500, {}]);

  const { id } = await dealership.checkIn({ lookupPending: true });

  await expect.poll(() => dealership.admin.getVehicle(id)).toMatchObject({ make: 'FORD', lookupPending: false });
});

it('stops looking up a pending vehicle that is unknown', async () => {
  queuedResponses.push([404, { errorCode: 'MOTH-NF-01' }]);

  const { id } = await dealership.checkIn({ lookupPending: true });

  await expect.poll(() => dealership.admin.getVehicle(id)).toMatchObject({ make: null, lookupPending: false });
});

it('reports that look-up is not configured on a server without DVSA settings', async ({ onTestFinished }) => {
  const unconfiguredServer = await startTestServer();
  onTestFinished(unconfiguredServer.stop);
  dealership = await createDealership(unconfiguredServer);

  expect(await lookUpVehicle()).toMatchObject({ status: 503, body: { code: 'lookup_not_configured' } });
});

it.for([
  ['PASS', [PASSED_TEST]],
  ['EXPIRED', [{ ...PASSED_TEST, expiryDate: '2027-01-08' }]],
  ['FAIL_CERTIFICATE_VALID', [PASSED_TEST, FAILED_TEST]],
  ['FAIL', [FAILED_TEST, { ...PASSED_TEST, expiryDate: '2027-01-08' }]],
  ['UNKNOWN', []],
])('derives the test status %s', ([expectedStatus, tests]) => {
  expect(parseTests(...tests).testStatus).toBe(expectedStatus);
});

it('prefers a pass to a failure with the same timestamp', () => {
  expect(parseTests({ ...FAILED_TEST, completedDate: PASSED_TEST.completedDate }, PASSED_TEST).testStatus).toBe('PASS');
});

it('uses the first due date of an untested vehicle', () => {
  expect(parseDvsaVehicle({ manufactureYear: '2025', motTestDueDate: '2028-05-01' }, TODAY)).toMatchObject({
    year: 2025,
    testExpiry: '2028-05-01',
    testStatus: 'NOT_DUE',
  });
});

it('converts an odometer in kilometres to miles', () => {
  expect(parseTests({ ...PASSED_TEST, odometerValue: '100000', odometerUnit: 'KM' }).lastTestMileage).toBe(62_137);
});

it("lists the latest test's advisories without its repaired defects", () => {
  const defects = [{ type: 'ADVISORY', text: 'Tyre worn' }, { type: 'PRS', text: 'Bulb replaced' }, null];

  expect(parseTests({ ...PASSED_TEST, defects }).advisories).toEqual(['Tyre worn']);
});

it.for([
  ['Yes', 'outstanding'],
  ['No', 'repaired'],
  ['Unknown', 'none_found'],
  ['Unavailable', 'unavailable'],
  [undefined, 'unavailable'],
])('maps recall status %s to %s', ([hasOutstandingRecall, expectedStatus]) => {
  expect(parseDvsaVehicle({ hasOutstandingRecall }, TODAY).recallStatus).toBe(expectedStatus);
});
