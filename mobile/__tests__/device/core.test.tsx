import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import * as BackgroundTask from 'expo-background-task';
import * as Haptics from 'expo-haptics';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';
import { createDeviceAdapters } from '@/device';
import { createNetwork } from '@/device/createNetwork';
import { DateTimePicker } from '@/device/DateTimePicker';
import { lifecycle } from '@/device/lifecycle';
import { playHaptic } from '@/device/playHaptic';
import { registerBackgroundSync } from '@/device/registerBackgroundSync';
import { secureStorage } from '@/device/secureStorage';

// These areas have their own test files.
jest.mock('@/device/capture', () => ({}));
jest.mock('@/device/documents', () => ({}));
jest.mock('@/device/location', () => ({}));
jest.mock('@/device/notifications', () => ({}));
jest.mock('@/device/sharing', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
// Jest has no XMLHttpRequest, so axios would refuse its adapter.
jest.mock('axios', () => ({ getAdapter: (name) => `${name} adapter` }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('writes tokens so that they are readable while the phone is locked', async () => {
  await secureStorage.setItem('token', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', { keychainAccessible: 'after-first-unlock' });
});

it('rejects a keychain read that fails, so that it is not mistaken for a missing token', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('keychain is locked'));

  await expect(secureStorage.getItem('token')).rejects.toThrow('keychain is locked');
});

it('deletes a token', async () => {
  await secureStorage.deleteItem('token');

  expect(SecureStore.deleteItemAsync.mock.lastCall[0]).toBe('token');
});

describe('createDeviceAdapters', () => {
  beforeEach(() => void (process.env.EXPO_PUBLIC_API_URL = 'http://localhost:4000/'));

  it('reads the API address without its trailing slash', () => {
    expect(createDeviceAdapters().network.apiUrl).toBe('http://localhost:4000');
  });

  it('stores values in AsyncStorage', async () => {
    await createDeviceAdapters().keyValueStorage.multiSet([['key', 'value']]);

    expect(await AsyncStorage.getItem('key')).toBe('value');
  });

  it('moves screen-reader focus to a view', () => {
    const view = {};

    createDeviceAdapters().moveAccessibilityFocus(view);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
  });
});

it('sends requests with XHR, which can upload a file reference', () => {
  expect(createNetwork('http://localhost').sendRequest).toBe('xhr adapter');
});

it('opens the event stream with the fetch that can stream', async () => {
  await createNetwork('http://localhost').openStream('http://localhost/events', { headers: {} });

  expect(fetch).toHaveBeenCalledWith('http://localhost/events', { headers: {} });
});

it('refuses to start without an API address', () => {
  expect(() => createNetwork(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

it('defines the background task synchronously', () => {
  void registerBackgroundSync(jest.fn());

  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
});

it('registers the background task at the 15-minute minimum', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Available);

  await registerBackgroundSync(jest.fn());

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('prepline-background-sync', { minimumInterval: 15 });
});

it('does not register the background task where the system restricts it', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Restricted);

  await registerBackgroundSync(jest.fn());

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

it('reports a failed background sync to the system', async () => {
  await registerBackgroundSync(async () => false);

  expect(await TaskManager.defineTask.mock.calls[0][1]()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

it('does not treat the inactive state as the background', () => {
  const listener = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  lifecycle.subscribeToForeground(listener);

  for (const state of ['inactive', 'background', 'active']) addEventListener.mock.calls[0][1](state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports a network change even when the internet seems unreachable', () => {
  const listener = jest.fn();
  lifecycle.subscribeToNetworkChange(listener);

  Network.addNetworkStateListener.mock.calls[0][0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a network event that repeats the previous state', () => {
  const listener = jest.fn();
  lifecycle.subscribeToNetworkChange(listener);
  const [emitState] = Network.addNetworkStateListener.mock.lastCall;

  for (const type of ['WIFI', 'WIFI', 'CELLULAR']) emitState({ type, isConnected: true, isInternetReachable: true });

  expect(listener).toHaveBeenCalledTimes(2);
});

it('consumes the back button while subscribed', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  lifecycle.subscribeToBackButton(jest.fn());

  expect(addEventListener.mock.calls[0][1]()).toBe(true);
});

it('plays the error haptic for a refusal', () => {
  playHaptic('error');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});

it('plays the selection haptic', () => {
  playHaptic('selection');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

it('clears an optional date', () => {
  const onClear = jest.fn();
  render(<DateTimePicker mode="date" label="When" value="2027-01-09" onClear={onClear} />);

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  else fireEvent(screen.UNSAFE_getByType('NativePicker'), 'neutralButtonPress');

  expect(onClear).toHaveBeenCalledTimes(1);
});

it.each([
  ['date', '2027-01-09', '2027-03-14'],
  ['time', '08:00', '23:30'],
])('confirms a picked %s as wall-clock text', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode={mode} label="When" value={value} onConfirm={onConfirm} onCancel={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, new Date(2027, 2, 14, 23, 30));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});
