import { fillStorage } from '../support/fillStorage';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, getText, pressButton, signIn } from '../support/steps';

test('a check-in with full storage', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await getButton(page, 'Edit').waitFor();
  await fillStorage(page);
  await pressButton(page, 'Check in vehicle');
  await getText(page, /^Not saved/).waitFor();
  await captureScreen(page, 'storage-full-save');
});

test('a sync with full storage', async ({ page, dealership }) => {
  await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, dealership.admin);
  await fillStorage(page);
  await dealership.checkIn({ registration: 'YK70WRC' });
  await getButton(page, /^Phone storage is full/).waitFor();
  await captureScreen(page, 'storage-full-banner');
  await pressButton(page, /^Phone storage is full/);
  await getButton(page, 'Sync now').waitFor();
  await captureScreen(page, 'storage-full-sync');
});

test('a sign-in with full storage', async ({ page, dealership }) => {
  await page.goto('/');
  await fillField(page, 'Email', dealership.admin.email);
  await fillField(page, 'Password', dealership.admin.password);
  await fillStorage(page);
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'storage-full-sign-in');
});

test('a first sync with full storage', async ({ page, dealership }) => {
  await page.route('**/sync/pull*', async (route) => {
    await fillStorage(page);
    await route.continue();
  });
  await page.goto('/');
  await fillField(page, 'Email', dealership.admin.email);
  await fillField(page, 'Password', dealership.admin.password);
  await pressButton(page, 'Sign in');
  await getText(page, /out of space/).waitFor();
  await captureScreen(page, 'storage-full-first-sync');
  await page.unrouteAll({ behavior: 'wait' });
});
