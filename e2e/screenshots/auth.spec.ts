import { captureScreen, test } from '../support/screenshots';
import { getButton, pressButton } from '../support/steps';

test('signed-out screens', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'auth-sign-in');
  await pressButton(page, 'Create a workspace');
  await pressButton(page, 'Create workspace');
  await captureScreen(page, 'auth-create-workspace-errors');
});
