import { actions } from '@prepline/domain';
import { openSettingsRow } from '../support/accountSteps';
import { createLongName } from '../support/createLongName';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getText, pressButton, signIn } from '../support/steps';

test('account screens', async ({ page, signInToDemo }) => {
  await signInToDemo('bodyTechnician');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'account-settings-process-user');
  await pressButton(page, /^Ben Okafor/);
  await captureScreen(page, 'account-home');
  await pressButton(page, 'Change name');
  await captureScreen(page, 'account-name');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'account-password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Your password', 'wrong-password');
  await pressButton(page, 'Delete my account');
  await getText(page, 'That is not your current password.').waitFor();
  await captureScreen(page, 'account-delete-wrong-password');
});

test('last admin screens', async ({ page, signInToDemo }) => {
  await signInToDemo('admin');
  await openSettingsRow(page, /^Olivia Hart/);
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-last-admin');
  await pressButton(page, 'Delete workspace');
  await captureScreen(page, 'account-delete-workspace');
});

test("a manager's settings with long names", async ({ page, dealership }) => {
  await dealership.admin.performAction(actions.updateWorkspace({ name: createLongName('North Motors') }));
  await signIn(page, await dealership.addMember('manager', { displayName: createLongName('Marcus') }));
  await captureScreen(page, 'account-long-header');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'account-settings-manager');
});
