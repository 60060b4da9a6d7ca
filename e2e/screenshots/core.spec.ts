import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, getText, pressButton, selectTab } from '../support/steps';

test('signed-out screens', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'auth-sign-in');
  await pressButton(page, 'Create a workspace');
  await pressButton(page, 'Create workspace');
  await captureScreen(page, 'auth-create-workspace-errors');
});

test('vehicle screens', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await captureScreen(page, 'vehicles');
  await pressButton(page, /Sold · due today/);
  await captureScreen(page, 'vehicles-detail');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Assign processes');
  await captureScreen(page, 'vehicles-assign');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12 CDE');
  await getText(page, '2019 Ford Focus').waitFor();
  await captureScreen(page, 'vehicles-check-in');
});

test('approval screens', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await selectTab(page, 'Approvals');
  await captureScreen(page, 'jobs-approvals');
});

test('job screens', async ({ page, signInToDemo }) => {
  await signInToDemo('bodyTechnician');
  await selectTab(page, 'Clock');
  await captureScreen(page, 'clock');
  await selectTab(page, 'My jobs');
  await captureScreen(page, 'jobs-mine');
  await getButton(page, /about/).first().click();
  await captureScreen(page, 'jobs-detail');
});
