import { beforeAll, expect, it } from 'vitest';
import { OCTOBER, setUpReportServer } from './setUpReportServer';

const MANAGER_PATHS = [
  ...['speed', 'people', 'jobs', 'costs'].flatMap((name) => [`/reports/${name}`, `/exports/${name}.csv`]),
  '/exports/timesheets.csv',
  '/exports/vehicles.csv',
];
const ALL_PATHS = [...MANAGER_PATHS, '/exports/workspace.json'];

const { createReportDealership } = setUpReportServer();

let manager, processUser, expiredDealership;
beforeAll(async () => {
  const dealership = await createReportDealership();
  manager = await dealership.addMember('manager');
  processUser = await dealership.addMember('process_user');
  expiredDealership = await createReportDealership();
  await expiredDealership.setStatus('expired');
});

async function getStatus(member, path, query = {}) {
  return (await member.request('GET', `${path}?${new URLSearchParams({ ...OCTOBER, ...query })}`)).status;
}

it.each(ALL_PATHS)('refuses %s to a process user', async (path) => {
  expect(await getStatus(processUser, path)).toBe(403);
});

it.each(MANAGER_PATHS)('serves %s to a manager', async (path) => {
  expect(await getStatus(manager, path)).toBe(200);
});

it('refuses the workspace export to a manager', async () => {
  expect(await getStatus(manager, '/exports/workspace.json')).toBe(403);
});

it.each(ALL_PATHS)('serves %s to an admin after the trial', async (path) => {
  expect(await getStatus(expiredDealership.admin, path)).toBe(200);
});

it.each([
  ['an impossible date', { startDate: '2027-02-30' }],
  ['an empty date', { endDate: '' }],
  ['a reversed period', { startDate: '2027-11-01' }],
  ['a period longer than 366 days', { startDate: '2026-01-01' }],
  ['a malformed site id', { siteIds: 'Leeds' }],
])('rejects %s with 422', async (_description, query) => {
  expect(await getStatus(manager, '/reports/speed', query)).toBe(422);
});

it('rejects an unknown export name with 422', async () => {
  expect(await getStatus(manager, '/exports/invoices.csv')).toBe(422);
});
