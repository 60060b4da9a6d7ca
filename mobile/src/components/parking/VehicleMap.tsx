import type { ReactNode } from 'react';
import type { MapMarker } from '@/device/location/types';
import { useFittedRegion } from '@/hooks/parking/useFittedRegion';
import { useAdapters } from '@/hooks/useServices';
import { findStrings, parkingStrings } from '@/i18n/parking';
import type { Coordinate } from '@/lib/parking/geodesy';
import { MapFrame } from './MapFrame';
import { PinMarker, UserMarker } from './MapMarkers';

const MIN_HEIGHT = 148;
const SPAN_PER_ACCURACY = 2.5;
const VEHICLE_MARKER = {
  id: 'vehicle',
  label: parkingStrings.vehiclePin,
  anchor: 'bottom',
  content: <PinMarker />,
} as const;
const USER_MARKER = { id: 'user', label: findStrings.userPosition, anchor: 'centre', content: <UserMarker /> } as const;

interface VehicleMapProps {
  coordinate: Coordinate;
  accuracyM: number | null;
  userCoordinate?: Coordinate | null;
  isStatic?: boolean;
  /** Lets the user move the pin, by dragging it or by tapping the map. */
  onMovePin?: (coordinate: Coordinate) => void;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** One vehicle's pin and accuracy circle. Renders nothing in a build without a Maps key. */
export function VehicleMap({ coordinate, accuracyM, userCoordinate, isStatic, onMovePin, children }: VehicleMapProps) {
  const { SatelliteMap } = useAdapters();
  const line = userCoordinate ? [userCoordinate, coordinate] : undefined;
  const region = useFittedRegion(line ?? [coordinate], (accuracyM ?? 0) * SPAN_PER_ACCURACY);
  if (!SatelliteMap) return null;

  const markers: MapMarker[] = [
    ...(userCoordinate ? [{ ...USER_MARKER, coordinate: userCoordinate }] : []),
    { ...VEHICLE_MARKER, coordinate, onDragEnd: onMovePin },
  ];
  return (
    <MapFrame style={{ minHeight: MIN_HEIGHT, pointerEvents: isStatic ? 'none' : 'auto' }}>
      <SatelliteMap
        region={region}
        markers={markers}
        circle={accuracyM === null ? undefined : { centre: coordinate, radiusM: accuracyM }}
        line={line}
        isStatic={isStatic}
        onPress={onMovePin}
      />
      {children}
    </MapFrame>
  );
}
