import { randomUUID } from 'node:crypto';
import { actions, combineActions } from '@prepline/domain';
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

it('lists an offline change in plain words', async () => {
  await editOffline();

  expect(screen.getByText('Edit vehicle')).toBeOnTheScreen();
});

it('shows no toast over the list of rejected changes', async () => {
  await rejectOfflineEdit();

  expect(screen.queryByText(/^A change was not sent/)).toBeNull();
});

it('shows a toast for a rejected change on another screen', async () => {
  const { dealership, vehicle, connection, returnToForeground } = await editOffline();
  await press('button', 'Back');
  dealership.performAction(actions.archiveVehicle(vehicle.id));
  connection.isOnline = true;

  await returnToForeground();

  expect(screen.getByText('A change was not sent. This vehicle has been archived.')).toBeOnTheScreen();
});

it('discards a rejected change after a confirmation', async () => {
  await rejectOfflineEdit();

  await press('button', 'Discard');
  await press('button', 'Discard');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('explains on its page that an offline check-in was a duplicate', async () => {
  const dealership = createTestDealership();
  const { connection, returnToForeground } = await renderApp(dealership, { url: '/check-in' });
  connection.isOnline = false;
  await fillField('Registration', 'AB12CDE');
  await press('button', 'Check in vehicle');
  dealership.checkIn();
  connection.isOnline = true;

  await returnToForeground();

  expect(screen.getByText('AB12 CDE is already checked in')).toBeOnTheScreen();
});

describe('adding a duplicate check-in to the existing vehicle', () => {
  async function mergeDuplicate(existingFields) {
    const dealership = createTestDealership();
    const { services, connection } = await renderApp(dealership, { url: '/settings/sync' });
    const { replica } = services.sessionStore.getState().memberServices;
    connection.isOnline = false;
    const fields = { registration: 'AB12CDE', siteId: dealership.siteId, keyTag: '7', stockNo: 'U1' };
    await act(() => replica.submit(actions.checkInVehicle(randomUUID(), fields)));
    await advanceTime();
    const { id } = dealership.checkIn(existingFields);
    connection.isOnline = true;
    await press('button', 'Sync now');
    await press('button', 'Add to existing vehicle');
    return dealership.getVehicle(id);
  }

  it('fills its blank details', async () => {
    expect(await mergeDuplicate({})).toMatchObject({ keyTag: '7', stockNo: 'U1' });
  });

  it('keeps the details that it has', async () => {
    expect(await mergeDuplicate({ stockNo: 'H101' })).toMatchObject({ stockNo: 'H101' });
  });
});

it('keeps an error toast for longer than a confirmation', async () => {
  const keyValueStorage = createMemoryKeyValueStorage();
  await renderApp(createTestDealership(), { url: '/clock', adapters: { keyValueStorage } });
  keyValueStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));
  await press('button', 'Clock in');

  await advanceTime(5000);

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
});

it('says when a change cannot be stored', async () => {
  const keyValueStorage = createMemoryKeyValueStorage();
  await renderApp(createTestDealership(), { url: '/clock', adapters: { keyValueStorage } });
  keyValueStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));

  await press('button', 'Clock in');
  await advanceTime(0);

  expect(screen.getByText(/^Not saved: this phone is out of space/)).toBeOnTheScreen();
});

it('says what to do when a sync cannot be stored', async () => {
  const dealership = createTestDealership();
  const keyValueStorage = createMemoryKeyValueStorage();
  const { returnToForeground } = await renderApp(dealership, { adapters: { keyValueStorage } });
  keyValueStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));
  dealership.checkIn();

  await returnToForeground();

  expect(screen.getByText('Free some space to keep working.')).toBeOnTheScreen();
});

it('hides an error toast when the next change is saved', async () => {
  const keyValueStorage = createMemoryKeyValueStorage();
  await renderApp(createTestDealership(), { url: '/clock', adapters: { keyValueStorage } });
  jest.spyOn(keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('button', 'Clock in');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();

  await press('button', 'Clock in');

  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

it('counts an action of several operations as one change', async () => {
  const dealership = createTestDealership();
  const { id } = dealership.checkIn();
  const { services, connection } = await renderApp(dealership);
  const { replica } = services.sessionStore.getState().memberServices;
  connection.isOnline = false;

  await act(() => replica.submit(combineActions(actions.takeKeys(id), actions.updateVehicle(id, { stockNo: 'U1' }))));
  await advanceTime();

  expect(screen.getByText('Offline. 1 change is saved on this phone.')).toBeOnTheScreen();
});
