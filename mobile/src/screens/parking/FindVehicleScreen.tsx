import { findCurrentParkingFix, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { DirectionCard } from '@/components/parking/DirectionCard';
import { ParkingDetails } from '@/components/parking/ParkingDetails';
import { PositionStatusCard } from '@/components/parking/PositionStatusCard';
import { VehicleMap } from '@/components/parking/VehicleMap';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button, EmptyState } from '@/components/ui';
import { VehicleScreenFrame } from '@/components/vehicles/VehicleScreenFrame';
import { useIsReadOnly } from '@/hooks/useNow';
import { usePosition } from '@/hooks/parking/usePosition';
import { findStrings, parkingStrings } from '@/i18n/parking';
import type { Coordinate } from '@/lib/parking/geodesy';
import { getParkingCoordinate, selectLatestFix } from '@/lib/parking/positionFix';

function Guidance({ destination, accuracyM }: { destination: Coordinate; accuracyM: number | null }) {
  const position = usePosition(selectLatestFix);
  return (
    <>
      <VehicleMap coordinate={destination} accuracyM={accuracyM} userCoordinate={position.fix} />
      {position.fix ? (
        <DirectionCard fix={position.fix} destination={destination} />
      ) : (
        <PositionStatusCard position={position} />
      )}
    </>
  );
}

function FindVehicle({ vehicle }: { vehicle: Vehicle }) {
  const isReadOnly = useIsReadOnly();
  const fix = findCurrentParkingFix(vehicle);
  const destination = fix && getParkingCoordinate(fix);
  const footer = !isReadOnly && (
    <Button
      label={fix ? findStrings.moved : parkingStrings.title}
      variant={fix ? 'secondary' : 'primary'}
      icon="parking"
      onPress={() => router.navigate(`/vehicles/${vehicle.id}/park`)}
    />
  );

  return (
    <VehicleScreenFrame vehicle={vehicle} title={findStrings.title} header={<SyncBanner />} footer={footer}>
      {!fix && (
        <EmptyState
          icon="parking"
          tone="neutral"
          title={findStrings.unparkedTitle}
          message={findStrings.unparkedMessage}
        />
      )}
      {fix && !destination && (
        <EmptyState icon="parking" title={findStrings.bayNoteOnlyTitle} message={findStrings.bayNoteOnlyMessage} />
      )}
      {destination && <Guidance destination={destination} accuracyM={fix.accuracyM} />}
      <ParkingDetails vehicle={vehicle} fix={fix} />
    </VehicleScreenFrame>
  );
}

export function FindVehicleScreen() {
  return <VehicleGate>{(vehicle) => <FindVehicle vehicle={vehicle} />}</VehicleGate>;
}
