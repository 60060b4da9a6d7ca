import { randomUUID } from 'node:crypto';
import { actions, combineActions } from '@prepline/domain';
import { beforeEach, expect, it } from 'vitest';
import { workspaceExportSchema } from '../../src/schemas/exports';
import { seedOctober } from './seedOctober';
import { setUpReportServer } from './setUpReportServer';

const { createReportDealership } = setUpReportServer();

let dealership;
beforeEach(async () => {
  dealership = await createReportDealership();
});

async function exportRecords() {
  return (await dealership.admin.request('GET', '/exports/workspace.json')).body;
}

function repeatAction(length, createAction) {
  return dealership.admin.performAction(combineActions(...Array.from({ length }, (_, index) => createAction(index))));
}

it('contains exactly the documented fields', async () => {
  await seedOctober(dealership);

  const records = await exportRecords();

  expect(workspaceExportSchema.parse(records)).toEqual(records);
});

it('includes archived vehicles', async () => {
  const vehicle = await dealership.checkIn();
  await dealership.admin.performAction(actions.archiveVehicle(vehicle.id));

  expect((await exportRecords()).vehicles).toMatchObject([{ registration: 'AB12CDE', status: 'archived' }]);
});

it('includes clock entries that are too old to sync', async () => {
  await dealership.addShift(dealership.admin, '2027-02-01T08:00:00Z', '2027-02-01T16:00:00Z');

  expect((await exportRecords()).clockEntries).toMatchObject([{ inAt: '2027-02-01T08:00:00.000Z' }]);
});

it('includes more activity events than a pull does', async () => {
  const vehicle = await dealership.checkIn();
  await repeatAction(40, (index) => actions.addComment(vehicle.id, { text: `Comment ${index}` }));

  expect((await exportRecords()).vehicles[0].activityEvents).toHaveLength(41);
});

it('includes every vehicle when they span several pages', async () => {
  await repeatAction(201, (index) =>
    actions.checkInVehicle(randomUUID(), { registration: `AB${index}`, siteId: dealership.siteId }),
  );

  expect((await exportRecords()).vehicles).toHaveLength(201);
});

it("excludes another workspace's vehicles", async () => {
  await (await createReportDealership()).checkIn();

  expect((await exportRecords()).vehicles).toEqual([]);
});

it('contains no password hash or token', async () => {
  expect(JSON.stringify(await exportRecords())).not.toMatch(/argon2|password|token|hash/i);
});
