import { act, render, screen } from '@testing-library/react-native';
import { Platform, UIManager, View } from 'react-native';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: { ios: true, android: false } } } }));

// On iOS, the library checks at import that the Google Maps views are linked.
jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
const { default: MapView, Circle, Marker } = jest.requireActual('react-native-maps');
const { locationAdapters } = jest.requireActual('@/device/location');
const { GoogleSatelliteMap } = jest.requireActual('@/device/location/GoogleSatelliteMap');

const COORDINATE = { lat: 53.78, lng: -1.57 };
const LAT_LNG = { latitude: 53.78, longitude: -1.57 };
const REGION = { ...COORDINATE, latDelta: 0.001, lngDelta: 0.002 };
const NATIVE_REGION = { ...LAT_LNG, latitudeDelta: 0.001, longitudeDelta: 0.002 };
const MARKER = { id: 'vehicle', coordinate: COORDINATE, label: 'Vehicle', anchor: 'bottom', content: <View /> };

const renderMap = (props = {}) => render(<GoogleSatelliteMap region={REGION} markers={[MARKER]} {...props} />);
const getProps = (type) => screen.UNSAFE_getByType(type).props;

function renderReadyMap(props = {}) {
  renderMap(props);
  const nativeMap = screen.UNSAFE_root.findAll((node) => node.props.onMapReady).at(-1);
  act(() => nativeMap.props.onMapReady({}));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(MapView.prototype, 'animateToRegion').mockReset().mockImplementation();
});

it('offers the map only on a platform that was built with a key', () => {
  expect(locationAdapters.SatelliteMap).toBe(Platform.OS === 'ios' ? GoogleSatelliteMap : null);
});

it("starts Google's satellite view at the region", () => {
  renderMap();

  expect(getProps(MapView)).toMatchObject({ provider: 'google', mapType: 'satellite', initialRegion: NATIVE_REGION });
});

it('does not move the camera before the map is ready', () => {
  renderMap();

  expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();
});

it('moves the camera to a new region', () => {
  renderReadyMap();

  screen.rerender(<GoogleSatelliteMap region={{ ...REGION, lat: 54 }} markers={[]} />);

  expect(MapView.prototype.animateToRegion).toHaveBeenLastCalledWith({ ...NATIVE_REGION, latitude: 54 }, 300);
});

it('draws the accuracy circle in metres', () => {
  renderReadyMap({ circle: { centre: COORDINATE, radiusM: 12 } });

  expect(getProps(Circle)).toMatchObject({ center: LAT_LNG, radius: 12 });
});

it('reports where a marker was dropped', () => {
  const onDragEnd = jest.fn();
  renderReadyMap({ markers: [{ ...MARKER, onDragEnd }] });

  getProps(Marker).onDragEnd({ nativeEvent: { coordinate: LAT_LNG } });

  expect(onDragEnd).toHaveBeenCalledWith(COORDINATE);
});

it('reports a press on the map but not one on a marker', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  getProps(MapView).onPress({ nativeEvent: { coordinate: LAT_LNG } });
  getProps(MapView).onPress({ nativeEvent: { coordinate: LAT_LNG, action: 'marker-press' } });

  expect(onPress.mock.calls).toEqual([[COORDINATE]]);
});

it('reports the visible region after a movement', () => {
  const onRegionChange = jest.fn();
  renderReadyMap({ onRegionChange });

  getProps(MapView).onRegionChangeComplete(NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it('stops redrawing a marker once it has been drawn', () => {
  renderReadyMap();

  act(() => jest.advanceTimersByTime(500));

  expect(getProps(Marker).tracksViewChanges).toBe(false);
});
