import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, getText, pressButton, selectTab, signIn } from '../support/steps';

test('signed-out screens', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'auth-sign-in');
  await pressButton(page, 'Create a workspace');
  await captureScreen(page, 'auth-create-workspace');
  await pressButton(page, 'Create workspace');
  await captureScreen(page, 'auth-create-workspace-errors');
});

test('sign-in without a connection', async ({ page, context }) => {
  await page.goto('/');
  await fillField(page, 'Email', 'sam@northmotors.example');
  await fillField(page, 'Password', 'correct-horse-battery');
  await context.setOffline(true);
  await pressButton(page, 'Sign in');
  await getText(page, /^No connection/).waitFor();
  await captureScreen(page, 'auth-sign-in-offline');
});

test('an expired session', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await selectTab(page, 'Clock');
  await page.route(/\/(sync\/push|auth\/refresh)/, (route) => route.fulfill({ status: 401, json: {} }));
  await pressButton(page, 'Clock in');
  await getText(page, /^You have been signed out/).waitFor();
  await captureScreen(page, 'auth-session-expired');
});

test('invite code screens', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'I have an invite code');
  await captureScreen(page, 'auth-invite');
  await fillField(page, 'Invite code', 'K7QM-2XPD');
  await fillField(page, 'Email', 'sam@northmotors.example');
  await fillField(page, 'Your name', 'Sam Cole');
  await fillField(page, 'Choose a password', 'correct-horse-battery');
  await pressButton(page, 'Join');
  await getText(page, /^That code/).waitFor();
  await captureScreen(page, 'auth-invite-refused');
});

test('password reset screens', async ({ page }) => {
  await page.goto('/');
  await fillField(page, 'Email', 'sam@northmotors.example');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'auth-forgot-password');
  await pressButton(page, 'Send code');
  await getButton(page, 'Save and sign in').waitFor();
  await captureScreen(page, 'auth-reset-password');
  await pressButton(page, 'Save and sign in');
  await captureScreen(page, 'auth-reset-password-errors');
});
