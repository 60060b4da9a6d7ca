import { screen } from 'expo-router/testing-library';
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

it('shows the minimum length beside a short new password', async () => {
  await renderApp(createTestDealership(), { member: null, url: '/create-workspace' });

  await fillField('Password', 'short');
  await press('button', 'Create workspace');

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('returns to sign-in after signing out', async () => {
  await renderApp(createTestDealership(), { url: '/settings' });

  await press('button', 'Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
