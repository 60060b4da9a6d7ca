import { captureScreen, test } from '../support/screenshots';
import { pressButton, signIn } from '../support/steps';

test('dealership screens', async ({ page, signInToDemo }) => {
  await signInToDemo('admin');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'dealership-settings-admin');
  await pressButton(page, /^Dealership details/);
  await captureScreen(page, 'dealership-details');
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'dealership-time-zone');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sites/);
  await captureScreen(page, 'dealership-sites');
  await pressButton(page, /^Leeds/);
  await captureScreen(page, 'dealership-site');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add site');
  await captureScreen(page, 'dealership-site-new');
});

test('set-up checklist', async ({ page, dealership }) => {
  await dealership.addMember('manager');
  await signIn(page, dealership.admin);
  await captureScreen(page, 'dealership-setup');
  await pressButton(page, /^Finish setting up/);
  await captureScreen(page, 'dealership-setup-steps');
});
