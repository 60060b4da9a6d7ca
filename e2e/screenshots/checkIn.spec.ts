import { findSampleVehicle } from '../../dev/stand-ins/sampleVehicleRecords';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getText, openVehicle, pressButton, selectTab, signIn } from '../support/steps';
import { captureSheet, captureWithText, expireWorkspace } from '../support/vehicles';

test('check-in', async ({ page, context, dealership }) => {
  await signIn(page, dealership.admin);
  await pressButton(page, 'Check in');
  await captureScreen(page, 'vehicles-check-in-empty');
  await fillField(page, 'Registration', 'X1');
  await pressButton(page, 'Enter details');
  await captureWithText(page, 'vehicles-check-in-not-found', 'No record of this registration');
  await fillField(page, 'Registration', 'X');
  await pressButton(page, 'Check in vehicle');
  await captureWithText(page, 'vehicles-check-in-invalid', 'Enter 2 to 8 letters and numbers');
  await page.reload();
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

test('jobs from the advisories of a wrong registration', async ({ page, dealership }) => {
  await dealership.checkIn({
    ...findSampleVehicle('YK71RTO'),
    advisories: ['Oil leak, but not excessive (8.4.1 (a) (i))'],
  });
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await pressButton(page, /^Add job: Oil leak/);
  await selectTab(page, 'Details');
  await pressButton(page, 'Look up again');
  await pressButton(page, 'Use the looked-up details');
  await captureWithText(page, 'vehicles-detail-obsolete-jobs', '1 job may not be needed');
  await captureSheet(page, /^1 job may not be needed/, 'vehicles-obsolete-jobs');
});

test('check-in by a process user', async ({ page, dealership }) => {
  await signIn(page, await dealership.addMember('process_user'));
  await page.goto('/check-in');
  await captureWithText(page, 'vehicles-check-in-not-available', 'Not available for your role');
});

test('check-in in a read-only workspace', async ({ page, server, dealership }) => {
  await expireWorkspace(server, dealership);
  await signIn(page, dealership.admin);
  await page.goto('/check-in');
  await captureWithText(page, 'vehicles-check-in-read-only', /trial has ended/);
});
