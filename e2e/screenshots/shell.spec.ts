import { randomUUID } from 'node:crypto';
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

test('forbidden and unknown links', async ({ page, dealership }) => {
  await signIn(page, await dealership.addMember('process_user'));
  await page.goto('/approvals');
  await getText(page, 'Not available for your role').waitFor();
  await captureScreen(page, 'shell-not-available');

  await page.goto(`/vehicles/${randomUUID()}`);
  await getText(page, 'Vehicle not available').waitFor();
  await captureScreen(page, 'shell-vehicle-missing');

  await page.goto('/no-such-screen');
  await getText(page, 'Nothing here').waitFor();
  await captureScreen(page, 'shell-not-found');
});
