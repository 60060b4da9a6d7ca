import { fileURLToPath } from 'node:url';
import { actions } from '@prepline/domain';
import { findSampleVehicle } from '../../dev/stand-ins/sampleVehicleRecords';
import { expect } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, getText, openVehicle, pressButton, selectTab, signIn } from '../support/steps';

const TABLET_SCREENSHOT_PATH = fileURLToPath(new URL('../../screenshots/tablet/vehicles.png', import.meta.url));
const LONG_NAME =
  'Grand Tourneo Connect Titanium EcoBlue PowerShift seven-seat long wheelbase wheelchair-accessible conversion with a ramp';

const scrollToText = (page, text) => getText(page, text).evaluate((element) => element.scrollIntoView());

async function captureSheet(page, buttonName, screenName) {
  await pressButton(page, buttonName);
  await captureScreen(page, screenName);
  await pressButton(page, 'Close');
}

test('vehicle list', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await captureScreen(page, 'vehicles');
  await pressButton(page, 'Status: All');
  await captureScreen(page, 'vehicles-status-filter');
  await page.getByRole('radio', { name: 'On hold' }).click();
  await captureScreen(page, 'vehicles-on-hold');
  await fillField(page, 'Registration or stock number', 'ZZ99');
  await captureScreen(page, 'vehicles-no-results');
  await pressButton(page, 'Clear search and filters');
  await captureSheet(page, 'Sort by: Most urgent', 'vehicles-sort');
  await pressButton(page, 'Show map');
  await captureScreen(page, 'vehicles-map');
  await pressButton(page, 'Show list');

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect.poll(async () => (await getButton(page, /Sold · due today/).boundingBox()).width).toBeLessThan(390);
  await page.screenshot({ path: TABLET_SCREENSHOT_PATH });
});

test('vehicle detail', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await pressButton(page, /Sold · due today/);
  await captureScreen(page, 'vehicles-detail');
  await scrollToText(page, /^Jobs \d/);
  await captureScreen(page, 'vehicles-detail-keys');
  await selectTab(page, 'Details');
  await captureScreen(page, 'vehicles-detail-facts');
  await captureSheet(page, 'More actions', 'vehicles-menu');
  for (const [menuItem, screenName] of [
    ['Assign processes', 'vehicles-assign'],
    ['Sale and due date', 'vehicles-priority'],
    ['Put on hold', 'vehicles-hold'],
    ['Move to site', 'vehicles-move'],
    ['Set budget', 'vehicles-budget'],
    ['Mark complete', 'vehicles-mark-complete'],
  ]) {
    await pressButton(page, 'More actions');
    await captureSheet(page, menuItem, screenName);
  }
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit vehicle');
  await captureScreen(page, 'vehicles-edit');
});

test('check-in', async ({ page, context, dealership }) => {
  await signIn(page, dealership.admin);
  await captureScreen(page, 'vehicles-empty');
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12 CDE');
  await getText(page, '2019 Ford Focus').waitFor();
  await fillField(page, 'Stock number', 'U10482');
  await fillField(page, 'Mileage', '41,260');
  await fillField(page, 'Key tag', '117');
  await page.getByRole('radio', { name: 'Used retail' }).click();
  await captureScreen(page, 'vehicles-check-in');
  await fillField(page, 'Mileage', '31,260');
  await getText(page, /^Mileage is below/).waitFor();
  await page.getByRole('checkbox', { name: /^Front Brake/ }).click();
  await captureScreen(page, 'vehicles-check-in-advisories');
  await pressButton(page, 'Save and add another');
  await captureScreen(page, 'vehicles-check-in-next');
  await fillField(page, 'Registration', 'AB12 CDE');
  await captureScreen(page, 'vehicles-check-in-duplicate');
  await context.setOffline(true);
  await fillField(page, 'Registration', 'YK71 RTO');
  await captureScreen(page, 'vehicles-check-in-offline');
});

test('corrected registration', async ({ page, context, dealership }) => {
  await dealership.checkIn({ registration: 'AB12CD3', processes: ['Valet'] });
  await signIn(page, dealership.admin);
  await openVehicle(page, 'AB12CD3');
  await captureScreen(page, 'vehicles-detail-unknown');
  await pressButton(page, /^Check the registration/);
  await fillField(page, 'Registration', 'AB12 CDF');
  await page.getByRole('switch').waitFor();
  await captureScreen(page, 'vehicles-edit-lookup');
  await context.setOffline(true);
  await fillField(page, 'Registration', 'AB12 CDE');
  await fillField(page, 'Model', 'Fiesta');
  await captureScreen(page, 'vehicles-edit-offline');
  await pressButton(page, 'Save');
  await context.setOffline(false);
  await selectTab(page, 'Details');
  await pressButton(page, 'Look up again');
  await getText(page, 'The details differ').waitFor();
  await captureScreen(page, 'vehicles-lookup-difference');
});

test("a process user's vehicles", async ({ page, dealership }) => {
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await captureScreen(page, 'vehicles-process-user-empty');
  await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), processes: ['Valet'] });
  await openVehicle(page);
  await captureScreen(page, 'vehicles-process-user-detail');
});

test('vehicle with every warning and a 120-character name', async ({ page, dealership }) => {
  const { id } = await dealership.checkIn({
    ...findSampleVehicle('AB12CDE'),
    model: LONG_NAME,
    mileage: 31_260,
    recallStatus: 'outstanding',
    budgetPence: 20_000,
    processes: ['Workshop', 'MOT', 'Valet'],
  });
  await dealership.addJob(id, 'Bodyshop');
  await dealership.admin.performAction(
    actions.startHold(id, { reason: 'supplier', note: 'Ramp away for repair', chaseDate: '2026-03-14' }),
  );
  await dealership.admin.performAction(actions.recordParking(id, { bayNote: LONG_NAME }));
  await dealership.admin.performAction(actions.takeKeys(id));
  await signIn(page, dealership.admin);
  await captureScreen(page, 'vehicles-long-name');
  await openVehicle(page);
  await captureScreen(page, 'vehicles-detail-warnings');
  await captureSheet(page, /^Recall outstanding/, 'vehicles-recall');
  await pressButton(page, /^Add job: Front Brake/);
  await scrollToText(page, /^Jobs \d/);
  await captureScreen(page, 'vehicles-detail-planned');
  await scrollToText(page, 'MOT advisories');
  await captureScreen(page, 'vehicles-detail-advisories');
});

test('restore conflict and read-only workspace', async ({ page, server, dealership }) => {
  const archivedVehicle = await dealership.checkIn(findSampleVehicle('AB12CDE'));
  await dealership.admin.performAction(actions.archiveVehicle(archivedVehicle.id));
  await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), processes: ['Workshop', 'Valet'] });
  await signIn(page, dealership.admin);
  await page.goto(`/archive/${archivedVehicle.id}`);
  await pressButton(page, 'Restore vehicle');
  await getButton(page, 'Open that vehicle').waitFor();
  await captureScreen(page, 'vehicles-archive-duplicate');
  await pressButton(page, 'Open that vehicle');

  await server.dependencies.database.write(dealership.workspaceId, (transaction) =>
    transaction.query(`UPDATE workspaces SET status = 'expired'`),
  );
  await page.reload();
  await getText(page, /read-only/).waitFor();
  await captureScreen(page, 'vehicles-detail-read-only');
});

test('archive', async ({ page, context, signInToDemo }) => {
  await signInToDemo('manager');
  await page.goto('/archive');
  const firstCard = getButton(page, /Archived \d/).first();
  await firstCard.waitFor();
  await captureScreen(page, 'vehicles-archive');
  await firstCard.click();
  await getButton(page, 'Restore vehicle').waitFor();
  await captureScreen(page, 'vehicles-archive-detail');
  await pressButton(page, 'Back');
  await fillField(page, 'Registration or stock number', 'ZZ99');
  await getText(page, 'No archived vehicles match').waitFor();
  await captureScreen(page, 'vehicles-archive-no-results');
  await context.setOffline(true);
  await fillField(page, 'Registration or stock number', 'AB12');
  await getText(page, 'The archive needs a connection').waitFor();
  await captureScreen(page, 'vehicles-archive-offline');
});
