import type { LocationAccess, LocationSensors } from '@/device/location/types';

/** Set in localStorage to `services_off` or `approximate`, the states that a browser does not have. */
const ACCESS_OVERRIDE_KEY = 'preview/location-access';
const FIX_INTERVAL_MS = 1000;
const ACCESS_BY_PERMISSION = { prompt: 'undetermined', denied: 'denied', granted: 'granted' } as const;

async function getAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return (localStorage.getItem(ACCESS_OVERRIDE_KEY) as LocationAccess | null) ?? ACCESS_BY_PERMISSION[state];
}

/** The browser's own sensors, which the Sensors panel of its developer tools can override. */
export const browserLocation: LocationSensors = {
  getAccess,
  async requestAccess() {
    await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: FIX_INTERVAL_MS }),
    );
    return getAccess();
  },
  openServicesSettings: async () => localStorage.removeItem(ACCESS_OVERRIDE_KEY),

  watchPosition(onFix) {
    let coords: GeolocationCoordinates | undefined;
    function reportFix(): void {
      if (coords)
        onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestampMs: Date.now() });
    }
    const watchId = navigator.geolocation.watchPosition((position) => {
      coords = position.coords;
      reportFix();
    });
    // A browser reports only changes, whereas a phone also reports while stationary.
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(timer);
    };
  },

  watchHeading(onHeading) {
    // `alpha` increases anticlockwise.
    const reportHeading = ({ alpha }: DeviceOrientationEvent) => onHeading(alpha === null ? null : (360 - alpha) % 360);
    window.addEventListener('deviceorientationabsolute', reportHeading);
    return () => window.removeEventListener('deviceorientationabsolute', reportHeading);
  },
};
