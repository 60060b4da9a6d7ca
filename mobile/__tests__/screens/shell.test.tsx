import { actions } from '@prepline/domain';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createMemoryKeyValueStorage } from '../../../dev/stand-ins/createMemoryStorage';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

/** Edits a vehicle offline, then opens the Sync screen. */
async function editOffline() {
  const dealership = createTestDealership();
  const vehicle = dealership.checkIn();
  const app = await renderApp(dealership, { url: `/vehicles/${vehicle.id}/edit` });
  app.connection.isOnline = false;
  await fillField('Stock number', 'U1');
  await press('button', 'Save');
  await press('button', /Offline\. 1 change is saved on this phone/);
  return { ...app, dealership, vehicle };
}

async function rejectOfflineEdit() {
  const { dealership, vehicle, connection } = await editOffline();
  dealership.performAction(actions.archiveVehicle(vehicle.id));
  connection.isOnline = true;
  await press('button', 'Sync now');
}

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

it('keeps unsent work through a crash and its recovery', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const dealership = createTestDealership();
  const { id } = dealership.checkIn();
  function DateTimePicker() {
    throw new Error('injected render failure');
  }
  const { connection, services } = await renderApp(dealership, {
    url: `/vehicles/${id}/edit`,
    adapters: { DateTimePicker },
  });
  connection.isOnline = false;
  void services.sessionStore.getState().memberServices.replica.submit(actions.updateVehicle(id, { stockNo: 'U1' }));
  await press('button', /^MOT expiry/);
  connection.isOnline = true;

  await press('button', 'Try again');

  expect(dealership.getVehicle(id).stockNo).toBe('U1');
  console.error.mockRestore();
});

it('lists an offline change in plain words', async () => {
  await editOffline();

  expect(screen.getByText('Edit vehicle')).toBeOnTheScreen();
});

it('shows a toast for a rejected change', async () => {
  await rejectOfflineEdit();

  expect(screen.getByText('A change was not sent. This vehicle has been archived.')).toBeOnTheScreen();
});

it('discards a rejected change after a confirmation', async () => {
  await rejectOfflineEdit();

  await press('button', 'Discard');
  await press('button', 'Discard');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('says when a change cannot be stored', async () => {
  const keyValueStorage = createMemoryKeyValueStorage();
  await renderApp(createTestDealership(), { url: '/clock', adapters: { keyValueStorage } });
  keyValueStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));

  await press('button', 'Clock in');
  await advanceTime(0);

  expect(screen.getByText(/^Not saved: this phone is out of space/)).toBeOnTheScreen();
});
