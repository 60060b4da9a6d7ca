import { actions, addCalendarDays, getCalendarDate } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

const TODAY = getCalendarDate(new Date().toISOString(), 'Europe/London');

let server, dealership, valeter, vehicle;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  dealership = await createDealership(server);
  valeter = await dealership.addMember('process_user', { processes: ['Valet'] });
  vehicle = await dealership.checkIn({ processes: ['Valet'] });
  for (const member of [valeter, dealership.admin]) {
    await member.performAction(actions.clockIn(dealership.siteId));
    await member.performAction(actions.startJob(vehicle.jobs[0]));
    await member.performAction(actions.pauseTimer());
  }
});
afterAll(() => server.stop());

const archiveVehicle = () => dealership.admin.performAction(actions.archiveVehicle(vehicle.id));

async function listEntries(client, query = {}) {
  const parameters = new URLSearchParams({ startDate: addCalendarDays(TODAY, -1), ...query });
  return (await client.request('GET', `/archive/time-entries?${parameters}`)).body.timeEntries;
}

it("gives a manager every member's time, with its job title and registration", async () => {
  await archiveVehicle();

  const labels = { jobTitle: 'Full valet', registration: 'AB12CDE' };
  expect(await listEntries(dealership.admin)).toMatchObject([labels, labels]);
});

it('narrows the entries to one uid', async () => {
  await archiveVehicle();

  expect(await listEntries(dealership.admin, { uid: valeter.uid })).toMatchObject([{ uid: valeter.uid }]);
});

it("gives a process user only their own time, even for a colleague's uid", async () => {
  await archiveVehicle();

  expect(await listEntries(valeter, { uid: dealership.admin.uid })).toMatchObject([{ uid: valeter.uid }]);
});

it('omits time on an active vehicle', async () => {
  expect(await listEntries(dealership.admin)).toEqual([]);
});

it.each([-7, 2])('omits time outside the seven days that start %i days from today', async (dayCount) => {
  await archiveVehicle();

  expect(await listEntries(dealership.admin, { startDate: addCalendarDays(TODAY, dayCount) })).toEqual([]);
});
