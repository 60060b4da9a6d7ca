import { openSettings, sendIntent } from 'expo-linking';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
  type LocationHeadingObject,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
  type LocationSubscription,
} from 'expo-location';
import { Platform } from 'react-native';
import { normaliseDegrees } from '@/lib/parking/geodesy';
import type { LocationAccess, LocationSensors } from './types';

const UNKNOWN_HEADING = -1;

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining Android's network location dialog would fail the watch, although GPS works without it.
  mayShowUserSettingsDialog: false,
};

async function resolveAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  // Checked first, because iOS reports every permission as denied while location services are off.
  if (!(await hasServicesEnabledAsync())) return 'services_off';
  if (!permission.granted) return permission.status === 'undetermined' ? 'undetermined' : 'denied';
  const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/**
 * A watch starts asynchronously, so it can be stopped before its subscription exists. Android reports a failure by
 * rejecting, and iOS through the error listener.
 */
function startWatch<Reading>(
  subscribe: (listener: (reading: Reading) => void, errorListener: () => void) => Promise<LocationSubscription>,
  onReading: (reading: Reading) => void,
  onError: () => void,
): () => void {
  let isStopped = false;
  function handleReading(reading: Reading): void {
    if (!isStopped) onReading(reading);
  }
  function handleError(): void {
    if (!isStopped) onError();
  }
  const pendingSubscription = subscribe(handleReading, handleError).catch(handleError);
  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

export const locationSensors: LocationSensors = {
  getAccess: async () => resolveAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await requestForegroundPermissionsAsync()),
  openServicesSettings: () =>
    Platform.OS === 'android' ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : openSettings(),

  watchPosition: (onFix, onError) =>
    startWatch<LocationObject>(
      (listener, errorListener) => watchPositionAsync(WATCH_OPTIONS, listener, errorListener),
      ({ coords: { latitude, longitude, accuracy }, timestamp }) => {
        // iOS marks an invalid coordinate with a negative accuracy.
        if (accuracy === null || accuracy < 0) return;
        onFix({ lat: latitude, lng: longitude, accuracyM: accuracy, timestampMs: timestamp });
      },
      onError,
    ),

  watchHeading: (onHeading) =>
    startWatch<LocationHeadingObject>(
      watchHeadingAsync,
      ({ trueHeading, magHeading }) =>
        onHeading(normaliseDegrees(trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading)),
      () => onHeading(null),
    ),
};
