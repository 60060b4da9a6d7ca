import type { LocationAdapters } from '@/device/location/types';
import { browserLocation } from './browserLocation';
import { DrawnLotMap } from './DrawnLotMap';

export const locationAdapters: LocationAdapters = {
  location: browserLocation,
  // `localStorage['preview/maps'] = 'off'` previews a build without a Maps key.
  SatelliteMap: localStorage.getItem('preview/maps') === 'off' ? null : DrawnLotMap,
};
