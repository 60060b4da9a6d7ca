import { randomUUID } from 'node:crypto';
import { actions, combineActions, settingsSchema, vehicleSchema } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { buildOperation, sendRequest } from '../../server/tests/support/apiClient';
import { createDealership } from '../../server/tests/support/createDealership';
import { BACKENDS } from './support/backends';

describe.each(BACKENDS)('the sync contract on $name', ({ start }) => {
  let backend, dealership, admin;
  beforeAll(async () => void (backend = await start()));
  afterAll(() => backend.stop());
  beforeEach(async () => {
    dealership = await createDealership(backend);
    admin = dealership.admin;
  });

  const buildCheckIn = (registration, fields = {}) =>
    buildOperation('set', `vehicles/${randomUUID()}`, { registration, siteId: dealership.siteId, ...fields });
  const listStatuses = (results) => results.map((result) => result.status);

  it.for(['/sync/pull', '/events'])('refuses %s without a token', async (path) => {
    expect(await sendRequest(backend.url, 'GET', path)).toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  });

  it('returns records that match their schemas exactly', async () => {
    await dealership.checkIn({ processes: ['Valet'], testExpiry: '2027-03-14' });

    const { settings, vehicles } = await admin.pull();

    expect([settingsSchema.parse(settings), vehicleSchema.parse(vehicles[0])]).toEqual([settings, vehicles[0]]);
  });

  it('returns only the workspace when nothing changed', async () => {
    await dealership.checkIn();

    const page = await admin.pull((await admin.pull()).cursor);

    expect(page).toMatchObject({
      workspace: { name: 'North Motors' },
      vehicles: [],
      clockEntries: [],
      hasMore: false,
      isReset: false,
    });
    expect(page.settings).toBeUndefined();
  });

  it('answers a retried operation with its stored result', async () => {
    const existingVehicle = await dealership.checkIn();
    const duplicate = buildCheckIn('ab12 cde');
    await admin.push(duplicate);
    await admin.performAction(actions.archiveVehicle(existingVehicle.id));

    expect(await admin.push(duplicate)).toMatchObject([
      { status: 409, code: 'duplicate_registration', existingId: existingVehicle.id },
    ]);
  });

  it('answers an operation id that is repeated within one push', async () => {
    const operation = buildCheckIn('AB12CDE');

    expect(listStatuses(await admin.push(operation, operation))).toEqual([200, 200]);
  });

  it('leaves an existing record unchanged by a second set', async () => {
    const { id } = await dealership.checkIn();

    await admin.performAction(actions.checkInVehicle(id, { registration: 'YK71RTO', siteId: dealership.siteId }));

    expect((await admin.getVehicle(id)).registration).toBe('AB12CDE');
  });

  it.for([
    ['a NUL character', () => buildCheckIn('BAD1', { make: 'Fo\u0000rd' })],
    ['a NUL character in a field name', () => buildCheckIn('BAD1', { 'ma\u0000ke': 'Ford' })],
    ['an unpaired surrogate', () => buildCheckIn('BAD1', { make: '\ud83d' })],
    ['an impossible date', () => buildCheckIn('BAD1', { testExpiry: '2027-02-30' })],
    ['an integer overflow', () => buildCheckIn('BAD1', { mileage: 2 ** 40 })],
    ['a 201-character name', () => buildCheckIn('BAD1', { make: 'x'.repeat(201) })],
    ['an unknown path', () => buildOperation('set', '__proto__')],
    ['an id that is not a UUID', () => ({ ...buildCheckIn('BAD1'), id: 'one' })],
    ['a value that is not an object', () => null],
  ])('rejects only the operation with %s', async ([, buildInvalidOperation]) => {
    expect(listStatuses(await admin.push(buildCheckIn('A1'), buildInvalidOperation(), buildCheckIn('A2')))).toEqual([
      200, 422, 200,
    ]);
  });

  it('refuses more than 500 operations', async () => {
    expect((await admin.request('POST', '/sync/push', { operations: Array(501).fill(null) })).status).toBe(422);
  });

  it('returns text that resembles SQL unchanged', async () => {
    const make = `'); DROP TABLE vehicles; -- "\\ 🚗`;

    expect((await dealership.checkIn({ make })).make).toBe(make);
  });

  it('accepts archiving and checking in one registration in one push', async () => {
    const { id } = await dealership.checkIn();

    expect(
      listStatuses(await admin.push(buildOperation('set', `vehicles/${id}/archive`), buildCheckIn('AB12CDE'))),
    ).toEqual([200, 200]);
  });

  it('refuses to restore a vehicle whose registration is active again', async () => {
    const { id } = await dealership.checkIn();
    await admin.performAction(actions.archiveVehicle(id));
    await dealership.checkIn();

    expect(await admin.attemptAction(actions.restoreVehicle(id))).toMatchObject([{ code: 'duplicate_registration' }]);
  });

  it('delivers three changes of one version across pages of two, and a write between the pages', async () => {
    await admin.push(buildCheckIn('A1'), buildCheckIn('A2'), buildCheckIn('A3'));

    const firstPage = await admin.pull();
    await admin.push(buildCheckIn('A4'));
    const secondPage = await admin.pull(firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.vehicles, ...secondPage.vehicles].map((vehicle) => vehicle.registration).sort()).toEqual([
      'A1',
      'A2',
      'A3',
      'A4',
    ]);
  });

  it('skips no change while 30 pushes commit concurrently', async () => {
    const pulledIds = new Set();
    let pendingCount = 30;
    for (let index = 0; index < 30; index++) void admin.push(buildCheckIn(`A${index}`)).finally(() => pendingCount--);

    for (let page, isLastPull = false; !isLastPull || page.hasMore;) {
      isLastPull = pendingCount === 0;
      page = await admin.pull(page?.cursor);
      for (const { id } of page.vehicles) pulledIds.add(id);
    }

    expect(pulledIds.size).toBe(30);
  });

  it('lists an archived vehicle as removed', async () => {
    const { id } = await dealership.checkIn();
    const { cursor } = await admin.pull();

    await admin.performAction(actions.archiveVehicle(id));

    expect(await admin.pull(cursor)).toMatchObject({ vehicles: [], removedVehicleIds: [id] });
  });

  it('resets on a malformed cursor', async () => {
    expect(await admin.pull('malformed')).toMatchObject({ isReset: true, settings: { sites: [{ name: 'Leeds' }] } });
  });

  it('returns the latest 30 activity events and 5 parking fixes', async () => {
    const { id } = await dealership.checkIn();

    await admin.performAction(combineActions(...Array(40).fill(actions.recordParking(id, { bayNote: 'Row C' }))));

    const { activityEvents, parkingFixes } = await admin.getVehicle(id);
    expect([activityEvents[0].sequence, activityEvents.at(-1).sequence, parkingFixes.length]).toEqual([12, 41, 5]);
  });

  it('pauses a timer on a vehicle that the push does not address', async () => {
    const firstVehicle = await dealership.checkIn({ processes: ['Valet'] });
    const secondVehicle = await dealership.checkIn({ registration: 'YK71RTO', processes: ['Valet'] });
    await admin.performAction(
      combineActions(actions.clockIn(dealership.siteId), actions.startJob(firstVehicle.jobs[0])),
    );
    const start = new Date().toISOString();

    await admin.push(
      buildOperation('set', `vehicles/${secondVehicle.id}/time-entries/${randomUUID()}`, {
        jobId: secondVehicle.jobs[0].id,
        start,
      }),
    );

    expect((await admin.getVehicle(firstVehicle.id)).timeEntries).toMatchObject([{ end: start }]);
  });

  it("withholds colleagues' email addresses from a process user", async () => {
    const valeter = await dealership.addMember('process_user');

    expect(JSON.stringify(await valeter.pull())).not.toContain(admin.email);
  });

  it("withholds colleagues' clock entries from a process user", async () => {
    await admin.performAction(actions.clockIn(dealership.siteId));

    expect((await (await dealership.addMember('process_user')).pull()).clockEntries).toEqual([]);
  });

  it('sends a data-free change event after a push', async () => {
    const response = await fetch(`${backend.url}/events`, {
      headers: { Authorization: `Bearer ${admin.accessToken}` },
    });
    const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
    await reader.read();

    await dealership.checkIn();

    expect((await reader.read()).value).toBe('event: change\ndata: {}\n\n');
    await reader.cancel();
  });
});
