import { act, screen } from 'expo-router/testing-library';
import { CAPTURED_FILES, createUploadRefusal } from '../support/adapters/capture';
import { createTestDealership, TEST_PASSWORD } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership, manager;
beforeEach(() => {
  dealership = createTestDealership();
  manager = dealership.addMember('manager');
});

function checkPassword(password) {
  return password === TEST_PASSWORD ? { status: 204 } : { status: 403, body: { code: 'wrong_password' } };
}

/** Writes one durable key for the member, and returns a function that lists all their storage keys. */
async function renderAccount(member) {
  const { services } = await renderApp(dealership, {
    member,
    url: '/settings/account',
    routes: {
      'POST /account/password': ({ body }) => checkPassword(body.currentPassword),
      'POST /account/delete': ({ body }) => checkPassword(body.password),
      'POST /workspace/delete': ({ body }) => checkPassword(body.password),
    },
  });
  await services.sessionStore.getState().memberServices.storage.durable.write([['preference', true]]);
  return async () => (await services.adapters.keyValueStorage.getAllKeys()).filter((key) => key.includes(member.uid));
}

async function submitAccountDeletion(password) {
  await press('button', 'Delete account');
  await fillField('Your password', password);
  await press('button', 'Delete my account');
}

it("changes the member's own name", async () => {
  await renderAccount(manager);

  await press('button', 'Change name');
  await fillField('Your name', 'Vicky Cole');
  await press('button', 'Save');

  expect(screen.getByText('Vicky Cole')).toBeOnTheScreen();
});

it.each([
  [TEST_PASSWORD, 'Password changed'],
  ['wrong-password', 'That is not your current password.'],
])('answers a password change from %s with "%s"', async (currentPassword, expectedText) => {
  await renderAccount(manager);

  await press('button', 'Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a-different-password');
  await press('button', 'Save');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("clears the member's storage after account deletion", async () => {
  const listMemberKeys = await renderAccount(manager);

  await submitAccountDeletion(TEST_PASSWORD);

  expect(screen).toHavePathname('/sign-in');
  expect(await listMemberKeys()).toEqual([]);
});

it('deletes media files that could not be uploaded before account deletion', async () => {
  const routes = { 'POST /account/delete': () => ({ status: 204 }) };
  const { services } = await renderApp(dealership, { member: manager, url: '/settings/account', routes });
  const { mediaFiles } = services.adapters;
  const { mediaQueue } = services.sessionStore.getState().memberServices;
  mediaFiles.upload.mockImplementation(createUploadRefusal(404, 'not_found'));
  await act(() => mediaQueue.add(CAPTURED_FILES.photo, { vehicleId: 'vehicle', itemId: 'item' }, async () => true));
  expect(mediaFiles.fileNames.size).toBe(1);

  await submitAccountDeletion(TEST_PASSWORD);

  expect(mediaFiles.fileNames.size).toBe(0);
});

it("retains the member's storage when the password is wrong", async () => {
  const listMemberKeys = await renderAccount(manager);

  await submitAccountDeletion('wrong-password');

  expect(screen.getByText('That is not your current password.')).toBeOnTheScreen();
  expect(await listMemberKeys()).toContainEqual(expect.stringMatching(/preference$/));
});

it('tells the last admin what to do before deleting their account', async () => {
  await renderAccount(dealership.admin);

  await press('button', 'Delete account');

  expect(screen.getByRole('button', { name: 'Choose another admin' })).toBeOnTheScreen();
});

it("clears the admin's storage after workspace deletion", async () => {
  const listMemberKeys = await renderAccount(dealership.admin);

  await press('button', 'Delete workspace');
  await fillField('Your password', TEST_PASSWORD);
  await press('button', 'Delete everything');

  expect(screen).toHavePathname('/sign-in');
  expect(await listMemberKeys()).toEqual([]);
});
