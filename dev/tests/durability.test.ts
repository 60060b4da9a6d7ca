import { randomUUID } from 'node:crypto';
import { actions, combineActions } from '@prepline/domain';
import { expect } from 'vitest';
import { runBackgroundSync } from '@/services/runBackgroundSync';
import { createDealership } from '../../server/tests/support/createDealership';
import { createPhone } from './support/createPhone';
import { it } from './support/fixtures';

const buildCheckIn = ({ siteId }, registration = 'AB12CDE') =>
  actions.checkInVehicle(randomUUID(), { registration, siteId });
const listComments = (vehicle) =>
  vehicle.activityEvents.filter(({ type }) => type === 'comment').map(({ details }) => details.text);

it('creates one record when a push commits and its response is lost', async ({ dealership, phone }) => {
  await phone.submit(buildCheckIn(dealership));

  await phone.syncWithFault('/sync/push', 'dropResponse');
  await phone.sync();

  expect(phone.getState().outbox).toEqual([]);
  expect((await dealership.admin.pull()).vehicles).toMatchObject([{ activityEvents: [{ type: 'checked_in' }] }]);
});

it('creates one open entry when clock-in is submitted twice', async ({ dealership, phone }) => {
  await Promise.all([
    phone.submit(actions.clockIn(dealership.siteId)),
    phone.submit(actions.clockIn(dealership.siteId)),
  ]);
  await phone.sync();

  expect((await dealership.admin.pull()).clockEntries).toMatchObject([{ outAt: null }]);
});

it.for([500, 503, 429, 'dropRequest'])('keeps an operation waiting after %s', async (fault, { dealership, phone }) => {
  await phone.submit(buildCheckIn(dealership));

  await phone.syncWithFault('/sync/push', fault);

  expect(phone.getState().outbox.map((entry) => entry.rejection)).toEqual([undefined]);
});

it('keeps showing an accepted operation when the pull after it fails', async ({ dealership, phone }) => {
  await phone.submit(buildCheckIn(dealership));

  await phone.syncWithFault('/sync/pull', 'dropRequest');

  expect(phone.getState().view.vehicles.size).toBe(1);
});

it('shows confirmed and unsent vehicles after a cold start without a network', async ({ dealership, phone }) => {
  await dealership.checkIn();
  await phone.sync();
  await phone.submit(buildCheckIn(dealership, 'YK71RTO'));

  phone.getFault = () => 'dropRequest';
  await phone.restart();

  expect([...phone.getState().view.vehicles.values()].map((vehicle) => vehicle.registration)).toEqual([
    'AB12CDE',
    'YK71RTO',
  ]);
});

it('keeps the "Not sent" list across a restart', async ({ dealership, phone }) => {
  await phone.submit(buildCheckIn(dealership));
  await dealership.checkIn();
  await phone.sync();

  await phone.restart();

  expect(phone.listRejectedGroups()).toMatchObject([{ cause: { registration: 'AB12CDE' } }]);
});

it('applies 1,199 operations in order around one invalid operation', async ({ backend, dealership, phone }) => {
  const { id } = await dealership.checkIn();
  await phone.sync();
  const texts = Array.from({ length: 1199 }, (_, index) => `Comment ${index}`);
  const comments = texts.map((text) => actions.addComment(id, { text }));
  await phone.submit(combineActions(...comments.toSpliced(600, 0, buildCheckIn(dealership, 'YK71RTO'))));
  await dealership.checkIn({ registration: 'YK71RTO' });

  await phone.sync();

  expect(listComments(backend.workspaces.get(dealership.workspaceId).getState().vehicles.get(id))).toEqual(texts);
  expect(phone.getState().outbox).toHaveLength(1);
});

it('splits an outbox above 1 MB into pushes that the server accepts', async ({ dealership, phone }) => {
  const { id } = await dealership.checkIn();
  await phone.sync();
  await phone.submit(combineActions(...Array(200).fill(actions.addComment(id, { text: '€'.repeat(4000) }))));

  await phone.sync();

  expect(phone.getState().outbox).toEqual([]);
});

it('loses and doubles nothing when killed between any two storage writes', async ({ backend }) => {
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
    const dealership = await createDealership(backend);
    const { id } = await dealership.checkIn({ processes: ['Valet'] });
    const leavingVehicle = await dealership.checkIn({ registration: 'YK71RTO', processes: ['Valet'] });
    const member = await dealership.addMember('process_user', { processes: ['Valet'] });
    const phone = await createPhone(backend, member);
    const acknowledgedTexts = [];
    // The first change is pulled as an increment, and the second resets the phone.
    const serverChanges = [
      actions.archiveVehicle(leavingVehicle.id),
      actions.updateMember(member.uid, { role: 'manager' }),
    ];

    phone.remainingWriteCount = writeCount;
    for (const [index, serverChange] of serverChanges.entries()) {
      await dealership.checkIn({ registration: `LM2${index}HWP`, processes: ['Valet'] });
      await dealership.admin.performAction(serverChange);
      if ((await phone.submit(actions.addComment(id, { text: `Comment ${index}` }))).ok)
        acknowledgedTexts.push(`Comment ${index}`);
      await phone.sync();
    }
    wasKilled = phone.remainingWriteCount < 0;
    await phone.restart();
    await phone.sync();

    expect(listComments(phone.getVehicle(id))).toEqual(acknowledgedTexts);
    expect(phone.getState()).toMatchObject({ outbox: [], view: { vehicles: (await member.getState()).vehicles } });
  }
});

it('withdraws and reports a change that cannot be stored', async ({ dealership, phone }) => {
  phone.remainingWriteCount = 0;

  expect(await phone.submit(buildCheckIn(dealership))).toEqual({ ok: false, code: 'storage_failed' });
  expect(phone.getState().view.vehicles.size).toBe(0);
});

it('reports a pulled page that cannot be stored', async ({ phone }) => {
  phone.remainingWriteCount = 0;

  await phone.sync();

  expect(phone.getMemberServices().syncEngine.store.getState().failure).toBe('storage');
});

it('stores each vehicle under its own key', async ({ dealership, phone }) => {
  const vehicles = [await dealership.checkIn(), await dealership.checkIn({ registration: 'YK71RTO' })];

  await phone.sync();

  expect(
    [...phone.storedValues].filter(([key]) => key.includes('/vehicles/')).map(([, json]) => JSON.parse(json)),
  ).toEqual(vehicles);
});

it('leaves storage from a later format version untouched', async ({ phone }) => {
  const expectedValues = new Map(phone.storedValues.set('prepline/format-version', '99'));

  await phone.restart();

  expect(phone.getSessionStatus()).toBe('failed');
  expect(phone.storedValues).toEqual(expectedValues);
});

it('sends stored work from the background task', async ({ dealership, phone }) => {
  await phone.submit(buildCheckIn(dealership));
  await phone.restart({ isHeadless: true });

  await runBackgroundSync(phone.services);

  expect((await dealership.admin.pull()).vehicles).toHaveLength(1);
});
