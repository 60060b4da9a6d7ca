import type { ComponentType, ReactElement } from 'react';
import type { Coordinate } from '@/lib/parking/geodesy';
import type { MapRegion } from '@/lib/parking/mapRegion';
import type { PositionFix } from '@/lib/parking/positionFix';

export type LocationAccess = 'undetermined' | 'denied' | 'services_off' | 'approximate' | 'granted';

export interface LocationSensors {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the settings screen nearest to the device-wide location switch. */
  openServicesSettings(): Promise<void>;
  /** Returns the function that stops the watch. The first fixes may be cached ones. */
  watchPosition(onFix: (fix: PositionFix) => void, onError: () => void): () => void;
  /** Reports degrees clockwise from north, or null when the device has no compass. */
  watchHeading(onHeading: (heading: number | null) => void): () => void;
}

export interface MapMarker {
  /** Must change whenever `content` does, because the native map draws the content once into a bitmap. */
  id: string;
  coordinate: Coordinate;
  label: string;
  content: ReactElement;
  /** The point of `content` that sits on the coordinate. */
  anchor: 'bottom' | 'centre';
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface SatelliteMapProps {
  /** The map moves whenever this object's identity changes. */
  region: MapRegion;
  markers: readonly MapMarker[];
  circle?: { centre: Coordinate; radiusM: number };
  line?: readonly Coordinate[];
  /** Ignores gestures. */
  isStatic?: boolean;
  onPress?: (coordinate: Coordinate) => void;
  /** Reports the visible region after each movement ends. */
  onRegionChange?: (region: MapRegion) => void;
}

export interface LocationAdapters {
  location: LocationSensors;
  /** Fills its parent, north up. Null in a build without a Google Maps key. */
  SatelliteMap: ComponentType<SatelliteMapProps> | null;
}
