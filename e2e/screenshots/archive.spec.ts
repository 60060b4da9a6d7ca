import { actions } from '@prepline/domain';
import { findSampleVehicle } from '../../dev/stand-ins/sampleVehicleRecords';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, getText, pressButton, signIn } from '../support/steps';
import { captureWithText, LONG_NAME } from '../support/vehicles';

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

test('empty, failed and conflicting archive', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await page.route('**/archive/vehicles*', (route) => route.fulfill({ status: 500 }));
  await page.goto('/archive');
  await captureWithText(page, 'vehicles-archive-failed', 'Could not load the archive');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureWithText(page, 'vehicles-archive-empty', 'Nothing archived yet');

  const { id } = await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), model: LONG_NAME });
  await dealership.admin.performAction(actions.archiveVehicle(id));
  await dealership.checkIn();
  await page.goto(`/archive/${id}`);
  await pressButton(page, 'Restore vehicle');
  await captureWithText(page, 'vehicles-archive-duplicate', 'Open that vehicle');
});
