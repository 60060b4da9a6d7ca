import { actions, combineActions } from '@prepline/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { sendRequest } from './support/apiClient';
import { createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

let server, dealership, vehicle;
beforeAll(async () => {
  server = await startTestServer();
  dealership = await createDealership(server);
  const { id } = await dealership.checkIn({ processes: ['Valet'] });
  const comments = Array.from({ length: 100 }, (_, index) => actions.addComment(id, { text: `Comment ${index}` }));
  await dealership.admin.performAction(combineActions(...comments));
  vehicle = await dealership.admin.getVehicle(id);
});
afterAll(() => server.stop());

const requestPage = (client, before, vehicleId = vehicle.id) =>
  client.request('GET', `/vehicles/${vehicleId}/activity?before=${before}`);

it('returns the 50 events before the cursor, newest first', async () => {
  const { events, hasMore } = (await requestPage(dealership.admin, 71)).body;

  expect([events.length, events[0].sequence, events.at(-1).sequence, hasMore]).toEqual([50, 70, 21, true]);
});

it('reports no further page when a full page ends at the check-in', async () => {
  const { events, hasMore } = (await requestPage(dealership.admin, 51)).body;

  expect([events.at(-1).type, hasMore]).toEqual(['checked_in', false]);
});

it('returns events in the format of a pull', async () => {
  const pulledEvent = vehicle.activityEvents[0];

  const { body } = await requestPage(dealership.admin, pulledEvent.sequence + 1);

  expect(body.events[0]).toEqual(pulledEvent);
});

it.each([
  ['Valet', 200],
  ['Bodyshop', 404],
])('answers a %s process user with %i for a vehicle in Valet', async (processName, expectedStatus) => {
  const member = await dealership.addMember('process_user', { processes: [processName] });

  expect((await requestPage(member, 10)).status).toBe(expectedStatus);
});

it("answers 404 for another workspace's vehicle", async () => {
  const otherDealership = await createDealership(server);

  expect((await requestPage(otherDealership.admin, 10)).status).toBe(404);
});

it('serves the history of an archived vehicle', async () => {
  const { id } = await dealership.checkIn({ registration: 'YK71RTO' });
  await dealership.admin.performAction(actions.archiveVehicle(id));

  const { body } = await requestPage(dealership.admin, 10, id);

  expect(body.events.map((event) => event.type)).toEqual(['archived', 'checked_in']);
});

it.each(['', '0', '1.5', 'latest', '2147483648'])('answers 422 for before=%s', async (before) => {
  expect((await requestPage(dealership.admin, before)).status).toBe(422);
});

it('answers 422 for a malformed vehicleId', async () => {
  expect((await requestPage(dealership.admin, 10, 'AB12CDE')).status).toBe(422);
});

it('answers 401 without an access token', async () => {
  expect((await sendRequest(server.url, 'GET', `/vehicles/${vehicle.id}/activity?before=10`)).status).toBe(401);
});
