import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { press, renderApp } from '../support/renderApp';

it('shows a process user three tabs', async () => {
  const dealership = createTestDealership();

  await renderApp(dealership, { member: dealership.addMember('process_user'), url: '/clock' });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Vehicles',
    'My jobs',
    'Clock',
  ]);
});

it('leads from an unknown link to the vehicles', async () => {
  await renderApp(createTestDealership(), { url: '/no-such-screen' });

  await press('button', 'Go to vehicles');

  expect(screen).toHavePathname('/');
});

it('returns from an unknown link to the tabs that were already open', async () => {
  await renderApp(createTestDealership());
  act(() => router.navigate('/no-such-screen'));

  await press('button', 'Go to vehicles');

  expect(screen.getAllByRole('tab', { name: 'Reports', includeHiddenElements: true })).toHaveLength(1);
  expect(router.canGoBack()).toBe(false);
});

it('explains a link to a vehicle that is not on the phone', async () => {
  await renderApp(createTestDealership(), { url: '/vehicles/unknown/edit' });

  expect(screen.getByText('Vehicle not available')).toBeOnTheScreen();
});

it('offers a retry when the first sync fails', async () => {
  await renderApp(createTestDealership(), { routes: { 'GET /sync/pull': () => ({ status: 503, body: {} }) } });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('reports a server error in the first sync as a server failure', async () => {
  await renderApp(createTestDealership(), { routes: { 'GET /sync/pull': () => ({ status: 503, body: {} }) } });

  expect(screen.getByText(/^The server is not responding/)).toBeOnTheScreen();
});
