import { openSettingsRow } from '../support/accountSteps';
import { openAddDamage, takePhoto } from '../support/damage';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getText, pressButton, signIn } from '../support/steps';

test('unsent work', async ({ page, context, dealership }) => {
  await signIn(page, dealership.admin);
  await context.setOffline(true);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await page.getByRole('radio', { name: 'Trade' }).click();
  await pressButton(page, 'Check in vehicle');
  await getText(page, 'Details to follow').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'sync-offline');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sync-sign-out-warning');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Sync/);
  await captureScreen(page, 'sync-waiting');

  await dealership.checkIn();
  await context.setOffline(false);
  await getText(page, 'Not sent').waitFor();
  await captureScreen(page, 'sync-not-sent');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sync-not-sent-banner');
});

test('a duplicate check-in on its page', async ({ page, context, dealership }) => {
  await signIn(page, dealership.admin);
  await context.setOffline(true);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await pressButton(page, 'Check in vehicle');
  await getText(page, 'Details to follow').waitFor();
  await dealership.checkIn();
  await context.setOffline(false);
  await getText(page, 'AB12 CDE is already checked in').waitFor();
  await captureScreen(page, 'sync-duplicate-check-in');
});

test('sync with nothing to send', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await openSettingsRow(page, /^Sync/);
  await captureScreen(page, 'sync-up-to-date');

  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 503, json: {} }));
  await pressButton(page, 'Sync now');
  await getText(page, 'Server not responding').waitFor();
  await captureScreen(page, 'sync-server-failure');
});

test('waiting and refused media', async ({ page, dealership }) => {
  await openAddDamage(page, dealership);
  await page.route('**/media', (route) => route.fulfill({ status: 503, json: {} }));
  await page.getByRole('tab', { name: 'Photo' }).click();
  await takePhoto(page, 'Take photo');
  await getText(page, 'Check damage').waitFor();
  await page.goto('/settings/sync');
  await getText(page, 'Photos and recordings').waitFor();
  await captureScreen(page, 'sync-media-waiting');

  await page.route('**/media', (route) => route.fulfill({ status: 413, json: { code: 'too_large' } }));
  await pressButton(page, 'Sync now');
  await getText(page, 'This file is too large for the server.').waitFor();
  await captureScreen(page, 'sync-media-refused');
});
