import { useId, useState, type WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLOURS } from '@/constants/mapColours';
import type { SatelliteMapProps } from '@/device/location/types';
import { METRES_PER_DEGREE, type Coordinate } from '@/lib/parking/geodesy';
import { expandRegionToSize, projectCoordinate, type MapRegion, type MapSize } from '@/lib/parking/mapRegion';
import { DrawnMarker } from './DrawnMarker';
import { LotPattern } from './LotPattern';
import { usePointerDrag, type Point } from './usePointerDrag';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 400;

function panRegion(region: MapRegion, size: MapSize, offset: Point): MapRegion {
  return {
    ...region,
    lat: region.lat + (offset.y / size.height) * region.latDelta,
    lng: region.lng - (offset.x / size.width) * region.lngDelta,
  };
}

function MapCanvas({
  region,
  size,
  markers,
  circle,
  line,
  isStatic,
  onPress,
  onRegionChange,
}: SatelliteMapProps & { size: MapSize }) {
  const patternId = useId();
  // The user's own movement applies until the `region` prop changes.
  const [movement, setMovement] = useState({ from: region, to: region });
  const settledRegion = expandRegionToSize(movement.from === region ? movement.to : region, size);

  function moveCamera(to: MapRegion): void {
    setMovement({ from: region, to });
    onRegionChange?.(to);
  }

  function zoomCamera({ deltaY }: WheelEvent): void {
    const scale = 2 ** (deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    moveCamera({
      ...settledRegion,
      latDelta: settledRegion.latDelta * scale,
      lngDelta: settledRegion.lngDelta * scale,
    });
  }

  function unprojectPoint({ x, y }: Point): Coordinate {
    const { lat, lng } = panRegion(settledRegion, size, { x: size.width / 2 - x, y: size.height / 2 - y });
    return { lat, lng };
  }

  const { offset, handlers } = usePointerDrag(
    (finalOffset) => moveCamera(panRegion(settledRegion, size, finalOffset)),
    (point) => onPress?.(unprojectPoint(point)),
  );
  const visibleRegion = panRegion(settledRegion, size, offset);
  const getPoint = (coordinate: Coordinate) => projectCoordinate(coordinate, visibleRegion, size);

  return (
    <div
      style={{ position: 'absolute', inset: 0, overflow: 'clip', touchAction: 'none', userSelect: 'none' }}
      {...(!isStatic && { ...handlers, onWheel: zoomCamera })}
    >
      <svg width={size.width} height={size.height} aria-hidden>
        <LotPattern id={patternId} region={visibleRegion} size={size} />
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
        {circle && (
          <circle
            cx={getPoint(circle.centre).x}
            cy={getPoint(circle.centre).y}
            r={(circle.radiusM / METRES_PER_DEGREE / visibleRegion.latDelta) * size.height}
            fill={MAP_COLOURS.accuracyFill}
            stroke={MAP_COLOURS.accuracyStroke}
          />
        )}
        {line && (
          <polyline
            points={line
              .map(getPoint)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            stroke={MAP_COLOURS.outline}
            strokeWidth={3}
            strokeDasharray="2 8"
            strokeLinecap="round"
          />
        )}
      </svg>
      {markers.map((marker) => (
        <DrawnMarker
          key={marker.id}
          marker={marker}
          point={getPoint(marker.coordinate)}
          unprojectPoint={unprojectPoint}
        />
      ))}
    </div>
  );
}

/** Stands in for the Google map: drag to pan, and turn the wheel to zoom. */
export function DrawnLotMap(props: SatelliteMapProps) {
  const [size, setSize] = useState<MapSize | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen behind another one reports an empty layout, which must not reset the camera.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}
