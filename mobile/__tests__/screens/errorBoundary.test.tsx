import { actions } from '@prepline/domain';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createMemoryKeyValueStorage } from '../../../dev/stand-ins/createMemoryStorage';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, press, renderApp } from '../support/renderApp';

// The Add damage screen calls this adapter on every render.
const adapters = {
  useVoiceRecorder() {
    throw new Error('injected render failure');
  },
};

let dealership, vehicleId, failingPath;

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  dealership = createTestDealership();
  vehicleId = dealership.checkIn().id;
  failingPath = `/vehicles/${vehicleId}/damage/new`;
});

afterEach(() => console.error.mockRestore());

async function openFailingScreen() {
  act(() => router.navigate(failingPath));
  await advanceTime();
}

it('says that the work is saved', async () => {
  await renderApp(dealership, { adapters });

  await openFailingScreen();

  expect(screen.getByText(/^Your work is saved on this phone/)).toBeOnTheScreen();
});

it('leaves a screen that always fails', async () => {
  await renderApp(dealership, { adapters });
  await openFailingScreen();

  await press('button', 'Try again');

  expect(screen.getByRole('tab', { name: 'Vehicles' })).toBeOnTheScreen();
});

it('leaves a failing screen that a link opened at launch', async () => {
  await renderApp(dealership, { adapters, url: failingPath });

  await press('button', 'Try again');

  expect(screen.getByRole('tab', { name: 'Vehicles' })).toBeOnTheScreen();
});

it('sends the work that was unsent at the failure', async () => {
  const { connection, services } = await renderApp(dealership, { adapters });
  const { replica } = services.sessionStore.getState().memberServices;
  connection.isOnline = false;
  await act(() => replica.submit(actions.updateVehicle(vehicleId, { stockNo: 'U1' })));
  await openFailingScreen();
  connection.isOnline = true;

  await press('button', 'Try again');

  expect(dealership.getVehicle(vehicleId).stockNo).toBe('U1');
});

it('starts after a storage failure has passed', async () => {
  const keyValueStorage = createMemoryKeyValueStorage();
  const multiGet = jest.spyOn(keyValueStorage, 'multiGet').mockRejectedValue(new Error('database is locked'));
  await renderApp(dealership, { member: null, adapters: { keyValueStorage } });
  multiGet.mockRestore();

  await press('button', 'Try again');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
