import { router } from 'expo-router';
import { useMemo, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { MapMarker, SatelliteMapProps } from '@/device/location/types';
import { useLotCamera } from '@/hooks/parking/useLotCamera';
import { lotMapStrings } from '@/i18n/parking';
import { clusterPins, shouldZoomIntoCluster, type LotPin, type PinCluster } from '@/lib/parking/lotPins';
import type { MapSize } from '@/lib/parking/mapRegion';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { openSheet } from '@/stores/sheetStore';
import { ClusterSheet } from './ClusterSheet';
import { MapFrame } from './MapFrame';
import { ClusterMarker, PlateMarker } from './MapMarkers';

function createVehicleMarker(pin: LotPin): MapMarker {
  const plate = formatRegistration(pin.vehicle.registration);
  return {
    id: `${pin.vehicle.id}/${plate}`,
    coordinate: pin,
    anchor: 'bottom',
    label: plate,
    content: <PlateMarker plate={plate} />,
    onPress: () => router.navigate(`/vehicles/${pin.vehicle.id}`),
  };
}

function createClusterMarker(cluster: PinCluster, showPins: (pins: readonly LotPin[]) => void): MapMarker {
  return {
    id: `${cluster[0].vehicle.id}/${cluster.length}`,
    coordinate: cluster[0],
    anchor: 'bottom',
    label: lotMapStrings.formatCluster(cluster.length),
    content: <ClusterMarker count={cluster.length} />,
    onPress() {
      if (shouldZoomIntoCluster(cluster)) showPins(cluster);
      else openSheet(<ClusterSheet vehicles={cluster.map((pin) => pin.vehicle)} />);
    },
  };
}

interface SiteMapProps {
  SatelliteMap: ComponentType<SatelliteMapProps>;
  /** Must not be empty. */
  pins: readonly LotPin[];
  unmappedCount: number;
}

export function SiteMap({ SatelliteMap, pins, unmappedCount }: SiteMapProps) {
  const { targetRegion, visibleRegion, setVisibleRegion, showPins } = useLotCamera(pins);
  const [size, setSize] = useState<MapSize>({ width: 0, height: 0 });
  const clusters = useMemo(
    () => (size.height > 0 ? clusterPins(pins, visibleRegion, size) : []),
    [pins, visibleRegion, size],
  );
  const markers = clusters.map((cluster) =>
    cluster.length === 1 ? createVehicleMarker(cluster[0]) : createClusterMarker(cluster, showPins),
  );

  return (
    <MapFrame testID="lot-map" onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <SatelliteMap region={targetRegion} markers={markers} onRegionChange={setVisibleRegion} />
      <Row align="flex-start" style={styles.controls}>
        {unmappedCount > 0 && <Badge label={lotMapStrings.formatUnmapped(unmappedCount)} />}
        <IconButton icon="locate" label={lotMapStrings.showAll} onPress={() => showPins(pins)} />
      </Row>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, pointerEvents: 'box-none' },
});
