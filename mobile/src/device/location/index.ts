import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GoogleSatelliteMap } from './GoogleSatelliteMap';
import { locationSensors } from './locationSensors';
import type { LocationAdapters } from './types';

// Mounting a Google map without a key crashes the app.
const hasMapsKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;

export const locationAdapters: LocationAdapters = {
  location: locationSensors,
  SatelliteMap: hasMapsKey ? GoogleSatelliteMap : null,
};
