import { actions, type Vehicle } from '@prepline/domain';
import { Button } from '@/components/ui';
import { useRestoreVehicle } from '@/hooks/vehicles/useRestoreVehicle';
import { archiveStrings } from '@/i18n/archive';

export function RestoreVehicleButton({ vehicle }: { vehicle: Vehicle }) {
  const { restoreVehicle, isRestoring } = useRestoreVehicle(vehicle);
  return (
    <Button
      icon="undo"
      label={archiveStrings.restore}
      isLoading={isRestoring}
      onPress={() => restoreVehicle(actions.restoreVehicle(vehicle.id))}
    />
  );
}
