import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locationSensors } from '@/device/location/locationSensors';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const subscription = { remove: jest.fn() };
const listener = jest.fn();
const flushPromises = () => new Promise(setImmediate);

function emitLocation(accuracy) {
  Location.watchPositionAsync.mock.lastCall[1]({
    coords: { latitude: 53.7, longitude: -1.5, accuracy },
    timestamp: 1000,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue(subscription);
  Location.watchHeadingAsync.mockResolvedValue(subscription);
});

it.each([
  [{ status: 'undetermined', granted: false }, 'undetermined'],
  [{ status: 'denied', granted: false }, 'denied'],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ ...GRANTED, ios: { accuracy: 'full' } }, 'granted'],
  [{ ...GRANTED, android: { accuracy: 'fine' } }, 'granted'],
])('maps the permission %j to %s', async (permission, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await locationSensors.getAccess()).toBe(expected);
});

it('reports disabled services ahead of a denied permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locationSensors.getAccess()).toBe('services_off');
});

it('resolves a request to the answer of the prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);

  expect(await locationSensors.requestAccess()).toBe('granted');
});

it("opens Android's location settings, or the app's settings on iOS", async () => {
  await locationSensors.openServicesSettings();

  expect({ intents: Linking.sendIntent.mock.calls, settingsCount: Linking.openSettings.mock.calls.length }).toEqual(
    Platform.select({
      android: { intents: [['android.settings.LOCATION_SOURCE_SETTINGS']], settingsCount: 0 },
      ios: { intents: [], settingsCount: 1 },
    }),
  );
});

it('watches at navigation accuracy, also while stationary', () => {
  locationSensors.watchPosition(listener, jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({ accuracy: 6, distanceInterval: 0 });
});

it('converts a location to a fix', () => {
  locationSensors.watchPosition(listener, jest.fn());

  emitLocation(4);

  expect(listener).toHaveBeenCalledWith({ lat: 53.7, lng: -1.5, accuracyM: 4, timestampMs: 1000 });
});

it.each([null, -1])('ignores a location with accuracy %s', (accuracy) => {
  locationSensors.watchPosition(listener, jest.fn());

  emitLocation(accuracy);

  expect(listener).not.toHaveBeenCalled();
});

it('removes a subscription that arrives after the watch was stopped', async () => {
  const stopWatch = locationSensors.watchPosition(listener, jest.fn());

  stopWatch();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('reports a watch that fails to start', async () => {
  Location.watchPositionAsync.mockRejectedValue(new Error('location is unavailable'));

  locationSensors.watchPosition(jest.fn(), listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a watch that fails after it has started', () => {
  locationSensors.watchPosition(jest.fn(), listener);

  Location.watchPositionAsync.mock.lastCall[2]('location is unavailable');

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  [{ trueHeading: 90, magHeading: 91 }, 90],
  [{ trueHeading: -1, magHeading: 91 }, 91],
  [{ trueHeading: -2.5, magHeading: 0.5 }, 357.5],
])('converts the compass reading %j to %d°', (reading, expected) => {
  locationSensors.watchHeading(listener);

  Location.watchHeadingAsync.mock.lastCall[0](reading);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reports a null heading on a device whose compass fails to start', async () => {
  Location.watchHeadingAsync.mockRejectedValue(new Error('heading is unavailable'));

  locationSensors.watchHeading(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(null);
});

it('reports a null heading when the compass fails during the watch', () => {
  locationSensors.watchHeading(listener);

  Location.watchHeadingAsync.mock.lastCall[1]('heading is unavailable');

  expect(listener).toHaveBeenCalledWith(null);
});
