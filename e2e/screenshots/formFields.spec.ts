import { findSampleVehicle } from '../../dev/stand-ins/sampleVehicleRecords';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, pressButton, signIn } from '../support/steps';

test('date and select fields', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn(findSampleVehicle('AB12CDE'));
  await signIn(page, dealership.admin);
  await page.goto(`/vehicles/${vehicle.id}/edit`);
  await getButton(page, /^MOT expir/).waitFor();
  await captureScreen(page, 'form-pickers', { scrollTarget: getButton(page, /^MOT status/) });
});

test('a prefilled amount', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await page.goto('/settings/prices');
  await pressButton(page, /^Alloy refurb, major/);
  await fillField(page, 'Price per panel', '12500');
  await pressButton(page, 'Save');
  await pressButton(page, /^Alloy refurb, major: £12,500/);
  await captureScreen(page, 'form-amount');
});
