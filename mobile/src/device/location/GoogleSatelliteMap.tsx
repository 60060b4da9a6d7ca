import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MAP_COLOURS } from '@/constants/mapColours';
import type { Coordinate } from '@/lib/parking/geodesy';
import type { MapRegion } from '@/lib/parking/mapRegion';
import type { MapMarker, SatelliteMapProps } from './types';

const CAMERA_ANIMATION_MS = 300;
const MARKER_TRACKING_MS = 500;
const ANCHORS = { bottom: { x: 0.5, y: 1 }, centre: { x: 0.5, y: 0.5 } };
// Google Maps measures dashes in metres on iOS and in pixels on Android.
const DASH_PATTERN = Platform.OS === 'ios' ? undefined : [12, 16];

function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

function convertToRegion(region: MapRegion): Region {
  return { ...convertToLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function convertFromRegion(region: Region): MapRegion {
  return { ...convertFromLatLng(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}

function BitmapMarker({ coordinate, label, content, anchor, onPress, onDragEnd }: MapMarker) {
  // A tracked marker is redrawn continuously, so tracking ends once its content has had time to draw.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={label}
      coordinate={convertToLatLng(coordinate)}
      anchor={ANCHORS[anchor]}
      tracksViewChanges={isTracking}
      draggable={onDragEnd !== undefined}
      onPress={onPress}
      onDragEnd={(event) => onDragEnd?.(convertFromLatLng(event.nativeEvent.coordinate))}
    >
      {content}
    </Marker>
  );
}

export function GoogleSatelliteMap({
  region,
  markers,
  circle,
  line,
  isStatic,
  onPress,
  onRegionChange,
}: SatelliteMapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const animationMs = useReducedMotion() || isStatic ? 0 : CAMERA_ANIMATION_MS;

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertToRegion(region), animationMs);
  }, [isReady, region, animationMs]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(region)}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(convertFromLatLng(nativeEvent.coordinate));
      }}
      onRegionChangeComplete={(visibleRegion) => onRegionChange?.(convertFromRegion(visibleRegion))}
    >
      {circle && (
        <Circle
          center={convertToLatLng(circle.centre)}
          radius={circle.radiusM}
          fillColor={MAP_COLOURS.accuracyFill}
          strokeColor={MAP_COLOURS.accuracyStroke}
        />
      )}
      {line && (
        <Polyline
          coordinates={line.map(convertToLatLng)}
          strokeColor={MAP_COLOURS.outline}
          strokeWidth={3}
          lineDashPattern={DASH_PATTERN}
        />
      )}
      {markers.map((marker) => (
        <BitmapMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}
