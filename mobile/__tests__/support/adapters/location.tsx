import { act } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

function TestMap({ markers, ...props }) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, label, coordinate, onPress, onDragEnd }) =>
        onPress ? (
          <Pressable key={id} role="button" aria-label={label} onPress={onPress} />
        ) : (
          <View key={id} aria-label={label} coordinate={coordinate} onDragEnd={onDragEnd} />
        ),
      )}
    </View>
  );
}

/** Besides the adapter's own methods, `location` has controls that simulate the device. */
export function createLocationAdapters(access = 'granted') {
  const fixListeners = new Set();
  const headingListeners = new Set();
  const createWatch = (listeners) =>
    jest.fn((listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    });
  const emitValue = (listeners, value) => act(() => listeners.forEach((listener) => listener(value)));

  const location = {
    access,
    promptResult: 'granted',
    getAccess: async () => location.access,
    requestAccess: async () => (location.access = location.promptResult),
    openServicesSettings: jest.fn(),
    watchPosition: createWatch(fixListeners),
    watchHeading: createWatch(headingListeners),
    countWatches: () => fixListeners.size + headingListeners.size,
    emitFix: (fields = {}) =>
      emitValue(fixListeners, { lat: 53.7797, lng: -1.5725, accuracyM: 4, timestampMs: Date.now(), ...fields }),
    emitHeading: (heading) => emitValue(headingListeners, heading),
  };
  return { location, SatelliteMap: TestMap };
}
