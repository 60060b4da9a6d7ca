import type { Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { Button, Row } from '@/components/ui';
import { VehicleDetail } from '@/components/vehicles/VehicleDetail';
import { useReadyToast } from '@/hooks/vehicles/useReadyToast';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { damageStrings } from '@/i18n/damage';
import { parkingStrings } from '@/i18n/parking';

function SyncedVehicleDetail({ vehicle }: { vehicle: Vehicle }) {
  const { canWrite, canManage } = useVehiclePermissions(vehicle);
  useReadyToast(vehicle);
  const footer = canWrite && (
    <Row align="stretch">
      <Button
        isFlexible
        variant="secondary"
        label={parkingStrings.title}
        onPress={() => router.navigate(`/vehicles/${vehicle.id}/park`)}
      />
      <Button
        isFlexible
        icon="camera"
        label={canManage ? damageStrings.add : damageStrings.report}
        onPress={() => router.navigate(`/vehicles/${vehicle.id}/damage/new`)}
      />
    </Row>
  );
  return <VehicleDetail vehicle={vehicle} footer={footer} />;
}

export function VehicleDetailScreen() {
  return <VehicleGate>{(vehicle) => <SyncedVehicleDetail vehicle={vehicle} />}</VehicleGate>;
}
