import { buildSignUpInput } from '../../server/tests/support/createDealership';
import { openSettingsRow, runOperatorCommand, waitForMailedCode } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, pressButton, selectTab, signIn } from '../support/steps';

test('an invited valeter joins and completes their first job', async ({ page, secondPage, dealership }) => {
  const { email, password } = buildSignUpInput();
  await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, dealership.admin);
  await openSettingsRow(page, /^Team/);
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Email', email);
  await page.getByRole('checkbox', { name: 'Valet' }).click();
  await pressButton(page, 'Send invite');

  await secondPage.goto('/');
  await pressButton(secondPage, 'I have an invite code');
  await fillField(secondPage, 'Invite code', await waitForMailedCode(email));
  await fillField(secondPage, 'Email', email);
  await fillField(secondPage, 'Your name', 'Sam Cole');
  await fillField(secondPage, 'Choose a password', password);
  await pressButton(secondPage, 'Join');
  await selectTab(secondPage, 'My jobs');
  await pressButton(secondPage, 'Start: Full valet');
  await pressButton(secondPage, 'Clock in and start');
  await pressButton(secondPage, 'Complete');

  await expect.poll(async () => (await dealership.admin.pull()).vehicles[0].status).toBe('ready');
  await expect(getText(page, 'Sam Cole')).toBeVisible();
});

test('a password reset signs this phone in and the other phone out', async ({ page, secondPage, dealership }) => {
  const { email } = dealership.admin;
  await signIn(secondPage, dealership.admin);

  await page.goto('/');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillField(page, 'Reset code', await waitForMailedCode(email));
  await fillField(page, 'New password', 'a-different-password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Vehicles' })).toBeVisible();
  await expect(getText(secondPage, /^You have been signed out/)).toBeVisible();
});

test('a deleted account is signed out and anonymised', async ({ page, dealership }) => {
  const manager = await dealership.addMember('manager');
  await signIn(page, manager);

  await openSettingsRow(page, /^Vicky Shaw/);
  await pressButton(page, 'Delete account');
  await fillField(page, 'Your password', manager.password);
  await pressButton(page, 'Delete my account');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await dealership.admin.pull()).settings.members).toContainEqual(
    expect.objectContaining({ uid: manager.uid, email: null, displayName: 'Former team member' }),
  );
});

test('deleting the workspace signs every member out', async ({ page, secondPage, dealership }) => {
  await signIn(secondPage, await dealership.addMember('manager'));
  await signIn(page, dealership.admin);

  await openSettingsRow(page, /^Olivia Hart/);
  await pressButton(page, 'Delete workspace');
  await fillField(page, 'Your password', dealership.admin.password);
  await pressButton(page, 'Delete everything');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getButton(secondPage, 'Sign in')).toBeVisible();
});

test('acceptance check 12: an ended trial blocks a vehicle edit and shows the read-only banner', async ({
  page,
  server,
  dealership,
}) => {
  const vehicle = await dealership.checkIn();
  await signIn(page, dealership.admin);
  await page.goto(`/vehicles/${vehicle.id}/edit`);
  await fillField(page, 'Stock number', 'U10482');

  await runOperatorCommand(server, 'set-trial-end', dealership.admin.email, '2020-01-01');
  await expect(getText(page, 'Your trial has ended. Prepline is read-only.')).toBeVisible();

  await expect(page.getByRole('textbox', { name: 'Stock number' })).not.toBeEditable();
  await expect(getButton(page, 'Save')).toBeDisabled();
  expect((await dealership.admin.getVehicle(vehicle.id)).stockNo).toBeNull();
});
