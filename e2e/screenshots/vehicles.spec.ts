import { randomUUID } from 'node:crypto';
import { actions, addCalendarDays, getCalendarDate } from '@prepline/domain';
import { findSampleVehicle } from '../../dev/stand-ins/sampleVehicleRecords';
import { captureScreen, test } from '../support/screenshots';
import { fillField, pressButton, signIn } from '../support/steps';
import { captureSheet, captureWithText, expireWorkspace, LONG_NAME } from '../support/vehicles';

test('vehicle list', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await captureScreen(page, 'vehicles', { includesTablet: true });
  await pressButton(page, 'Status: All');
  await captureScreen(page, 'vehicles-status-filter');
  await page.getByRole('radio', { name: 'On hold' }).click();
  await captureScreen(page, 'vehicles-on-hold');
  await fillField(page, 'Registration or stock number', 'ZZ99');
  await captureScreen(page, 'vehicles-no-results');
  await pressButton(page, 'Clear search and filters');
  await captureSheet(page, 'Sort by: Most urgent', 'vehicles-sort');
  await pressButton(page, 'Show map');
  await captureScreen(page, 'vehicles-map', { includesTablet: true });
});

test('expanded filters on a small phone', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'Show filters');
  await page.getByRole('checkbox', { name: /^Overdue/ }).click();
  await captureScreen(page, 'vehicles-overdue');
});

test("an admin's first vehicles", async ({ page, context, dealership }) => {
  await signIn(page, dealership.admin);
  await captureScreen(page, 'vehicles-empty', { includesTablet: true });
  const { id } = await dealership.checkIn({
    ...findSampleVehicle('AB12CDE'),
    model: LONG_NAME,
    recallStatus: 'outstanding',
    processes: ['Workshop', 'MOT', 'Valet'],
  });
  await dealership.admin.performAction(actions.startHold(id, { reason: 'supplier', note: LONG_NAME }));
  await dealership.admin.performAction(actions.recordParking(id, { bayNote: LONG_NAME }));
  await dealership.admin.performAction(actions.takeKeys(id));
  await captureWithText(page, 'vehicles-long-name', 'You have the keys');

  await context.setOffline(true);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'YK71RTO');
  await pressButton(page, 'Check in vehicle');
  await captureWithText(page, 'vehicles-detail-unsent', 'Details to follow');
  await pressButton(page, 'Back');
  await captureWithText(page, 'vehicles-unsent', /^Offline/);
});

test("a manager's empty site", async ({ page, dealership }) => {
  const siteId = randomUUID();
  await dealership.admin.performAction(
    actions.createSetting('sites', siteId, { name: LONG_NAME, lat: null, lng: null }),
  );
  await dealership.checkIn();
  await signIn(page, await dealership.addMember('manager', { siteIds: [siteId] }));
  await captureWithText(page, 'vehicles-empty-site', 'No vehicles at this site');
});

test("a process user's vehicles", async ({ page, dealership }) => {
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await captureScreen(page, 'vehicles-process-user-empty');
  const dueDate = addCalendarDays(getCalendarDate(new Date().toISOString(), 'Europe/London'), -2);
  await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), isSold: true, dueDate, processes: ['Valet'] });
  await captureWithText(page, 'vehicles-process-user', 'AB12 CDE');
});

test('an empty read-only workspace', async ({ page, server, dealership }) => {
  await expireWorkspace(server, dealership);
  await signIn(page, dealership.admin);
  await captureWithText(page, 'vehicles-read-only', 'No vehicles');
});
