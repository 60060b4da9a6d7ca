import { captureScreen, test } from '../support/screenshots';
import { fillField, getText, pressButton, signIn } from '../support/steps';

test('first sync', async ({ page, dealership }) => {
  const pendingPulls = [];
  await page.route('**/sync/pull*', (route) => void pendingPulls.push(route));
  await page.goto('/');
  await fillField(page, 'Email', dealership.admin.email);
  await fillField(page, 'Password', dealership.admin.password);
  await pressButton(page, 'Sign in');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'shell-first-sync');

  await pendingPulls[0].abort();
  await getText(page, 'Could not load your dealership').waitFor();
  await captureScreen(page, 'shell-first-sync-failed');
});

test('links that lead nowhere', async ({ page, dealership }) => {
  await signIn(page, await dealership.addMember('process_user'));
  await page.goto('/approvals');
  await getText(page, 'Not available for your role').waitFor();
  await captureScreen(page, 'shell-not-available');

  await page.goto('/no-such-screen');
  await getText(page, 'Nothing here').waitFor();
  await captureScreen(page, 'shell-not-found');
});

test('unsent work', async ({ page, context, dealership }) => {
  await signIn(page, dealership.admin);
  await context.setOffline(true);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await page.getByRole('radio', { name: 'Trade' }).click();
  await pressButton(page, 'Check in vehicle');
  await getText(page, 'Details to follow').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'shell-offline');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'shell-sign-out-warning');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Sync/);
  await captureScreen(page, 'shell-sync-waiting');

  await dealership.checkIn();
  await context.setOffline(false);
  await getText(page, 'Not sent').waitFor();
  await captureScreen(page, 'shell-sync-not-sent');
});
