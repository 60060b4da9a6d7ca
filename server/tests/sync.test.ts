import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, vi } from 'vitest';
import { buildOperation } from './support/apiClient';
import { createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

const VEHICLE_COUNT = 120;

const server = await startTestServer();
afterAll(() => server.stop());

async function checkInVehicles({ admin, siteId }) {
  const vehicleIds = Array.from({ length: VEHICLE_COUNT }, () => randomUUID());
  await admin.push(
    ...vehicleIds.map((id, index) =>
      buildOperation('set', `vehicles/${id}`, { registration: `AB${index}CDE`, siteId }),
    ),
  );
  return vehicleIds;
}

it('returns every vehicle of a page that spans several chunks', async () => {
  const dealership = await createDealership(server);
  const vehicleIds = await checkInVehicles(dealership);

  const page = await dealership.admin.pull();

  expect(page.vehicles.map(({ id }) => id).sort()).toEqual(vehicleIds.sort());
  expect(page.hasMore).toBe(false);
});

it('moves a vehicle that changes while its page is being read to the next page', async () => {
  const { admin, siteId } = await createDealership(server);
  const [vehicleId] = await checkInVehicles({ admin, siteId });
  const { database } = server.dependencies;
  const { readBatched } = database;
  vi.spyOn(database, 'readBatched').mockImplementationOnce(async (workspaceId, body) => {
    const page = await readBatched(workspaceId, body);
    await admin.push(buildOperation('update', `vehicles/${vehicleId}`, { keyTag: '12' }));
    return page;
  });

  const firstPage = await admin.pull();
  const nextPage = await admin.pull(firstPage.cursor);

  expect(firstPage).toMatchObject({ hasMore: true, vehicles: { length: VEHICLE_COUNT - 1 } });
  expect(nextPage).toMatchObject({ hasMore: false, vehicles: [{ id: vehicleId, keyTag: '12' }] });
});

it("applies each member's own scope to simultaneous pulls", async () => {
  const dealership = await createDealership(server);
  const valeter = await dealership.addMember('process_user', { processes: ['Valet'] });
  const clients = [dealership.admin, valeter];
  const pages = await Promise.all(clients.map((client) => client.pull()));
  await dealership.admin.push(
    buildOperation('set', `clock-entries/${randomUUID()}`, {
      siteId: dealership.siteId,
      inAt: new Date().toISOString(),
    }),
  );

  const nextPages = await Promise.all(clients.map((client, index) => client.pull(pages[index].cursor)));

  expect(nextPages.map(({ clockEntries }) => clockEntries.length)).toEqual([1, 0]);
});

it('stores a comment once when it is resent after later activity', async () => {
  const dealership = await createDealership(server);
  const { id } = await dealership.checkIn();
  const commentPath = `vehicles/${id}/comments/${randomUUID()}`;
  await dealership.admin.push(buildOperation('set', commentPath, { text: 'Key is in the office' }));
  await dealership.addJob(id, 'Valet');

  await dealership.admin.push(buildOperation('set', commentPath, { text: 'Key is in the office' }));

  const { activityEvents } = await dealership.admin.getVehicle(id);
  expect(activityEvents.filter(({ details }) => details.text === 'Key is in the office')).toHaveLength(1);
});

it("advances a vehicle's updatedAt when only one of its jobs changes", async () => {
  const dealership = await createDealership(server);
  const { id } = await dealership.checkIn();
  const job = await dealership.addJob(id, 'Valet');
  const operation = buildOperation('update', `vehicles/${id}/jobs/${job.id}`, { title: 'Polish' });

  await dealership.admin.push(operation);

  expect((await dealership.admin.getVehicle(id)).updatedAt).toBe(operation.createdAt);
});
