import { screen } from 'expo-router/testing-library';
import { createMemoryKeyValueStorage } from '../../../dev/stand-ins/createMemoryStorage';
import { createTestDealership, TEST_PASSWORD } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

async function submitSignIn(password) {
  await fillField('Email', ' Olivia@Example.com ');
  await fillField('Password', password);
  await press('button', 'Sign in');
}

it('opens the vehicle list after signing in', async () => {
  await renderApp(createTestDealership(), { member: null });

  await submitSignIn(TEST_PASSWORD);

  expect(screen.getByText('No vehicles yet — check one in')).toBeOnTheScreen();
});

it('explains a wrong password', async () => {
  await renderApp(createTestDealership(), { member: null });

  await submitSignIn('wrong-password');

  expect(screen.getByText('That email and password do not match.')).toBeOnTheScreen();
});

it('explains that signing in needs a connection', async () => {
  const { connection } = await renderApp(createTestDealership(), { member: null });
  connection.isOnline = false;

  await submitSignIn(TEST_PASSWORD);

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

it('explains that signing in needs free storage', async () => {
  const keyValueStorage = createMemoryKeyValueStorage();
  await renderApp(createTestDealership(), { member: null, adapters: { keyValueStorage } });
  keyValueStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));

  await submitSignIn(TEST_PASSWORD);

  expect(screen.getByText('This phone is out of space. Free some up and try again.')).toBeOnTheScreen();
});

describe('an expired session', () => {
  async function expireSession() {
    const dealership = createTestDealership();
    const routes = {};
    await renderApp(dealership, { url: '/clock', routes });
    routes['POST /sync/push'] = routes['POST /auth/refresh'] = () => ({ status: 401, body: {} });
    await press('button', 'Clock in');
    return dealership;
  }

  it('explains why the sign-in screen appears', async () => {
    await expireSession();

    expect(screen.getByText('You have been signed out')).toBeOnTheScreen();
  });

  it("prefills the member's email", async () => {
    const { admin } = await expireSession();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(admin.email);
  });
});

it('shows the minimum length beside a short new password', async () => {
  await renderApp(createTestDealership(), { member: null, url: '/create-workspace' });

  await fillField('Password', 'short');
  await press('button', 'Create workspace');

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('clears a failed request when the user edits the form', async () => {
  await renderApp(createTestDealership(), { member: null });
  await submitSignIn('wrong-password');

  await fillField('Password', 'another-password');

  expect(screen.queryByText('That email and password do not match.')).toBeNull();
});

it('counts the invalid fields beside the submit button', async () => {
  await renderApp(createTestDealership(), { member: null, url: '/create-workspace' });
  await fillField('Dealership name', 'North Motors');

  await press('button', 'Create workspace');

  expect(screen.getByText('4 fields need correcting')).toBeOnTheScreen();
});

it('plays an error haptic when a form is invalid', async () => {
  const { services } = await renderApp(createTestDealership(), { member: null });

  await press('button', 'Sign in');

  expect(services.adapters.playHaptic.mock.calls).toEqual([['error']]);
});

it('asks before discarding a half-filled sign-up', async () => {
  await renderApp(createTestDealership(), { member: null });
  await press('button', 'Create a workspace');
  await fillField('Dealership name', 'North Motors');

  await press('button', 'Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('returns to sign-in after signing out', async () => {
  await renderApp(createTestDealership(), { url: '/settings' });

  await press('button', 'Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

function createSessionRoute({ server, admin }) {
  return jest.fn(() =>
    server.handleRequest({ route: 'POST /auth/login', body: { email: admin.email, password: TEST_PASSWORD } }),
  );
}

async function submitInviteCode(code) {
  await press('button', 'I have an invite code');
  await fillField('Invite code', code);
  await fillField('Email', 'Sam@Example.com');
  await fillField('Your name', 'Sam Cole');
  await fillField('Choose a password', TEST_PASSWORD);
  await press('button', 'Join');
}

it('signs in with a normalised invite code', async () => {
  const dealership = createTestDealership();
  const acceptInvite = createSessionRoute(dealership);
  await renderApp(dealership, { member: null, routes: { 'POST /auth/accept-invite': acceptInvite } });

  await submitInviteCode('abcd-2345');

  expect(acceptInvite.mock.lastCall[0].body).toMatchObject({ code: 'ABCD2345', email: 'sam@example.com' });
  expect(screen.getByRole('tab', { name: 'Vehicles' })).toBeOnTheScreen();
});

it('shows the code length beside a short invite code', async () => {
  await renderApp(createTestDealership(), { member: null });

  await submitInviteCode('ABCD');

  expect(screen.getByText('Enter the 8 letters and numbers from the email')).toBeOnTheScreen();
});

it('gives the next step for a refused invite code', async () => {
  const routes = { 'POST /auth/accept-invite': () => ({ status: 403, body: { code: 'invalid_invite_code' } }) };
  await renderApp(createTestDealership(), { member: null, routes });

  await submitInviteCode('ABCD-2345');

  expect(screen.getByText(/ask your admin to resend it/)).toBeOnTheScreen();
});

async function requestResetCode(response) {
  await renderApp(createTestDealership(), { member: null, routes: { 'POST /auth/forgot-password': () => response } });
  await fillField('Email', 'olivia+lot@example.com');
  await press('button', 'Forgot password?');
  await press('button', 'Send code');
}

it('requests a reset code for the email typed on sign-in', async () => {
  await requestResetCode({ status: 204 });

  expect(screen.getByText(/^If olivia\+lot.+ has an account/)).toBeOnTheScreen();
});

it('explains that the server cannot send mail', async () => {
  await requestResetCode({ status: 503, body: { code: 'mail_not_configured' } });

  expect(screen.getByText(/not set up to send email/)).toBeOnTheScreen();
});

it('asks for the email when the reset screen opens without one', async () => {
  await renderApp(createTestDealership(), { member: null, url: '/reset-password' });

  expect(screen).toHavePathname('/forgot-password');
});
