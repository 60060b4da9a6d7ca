import type { ParkingFix, Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { Touchable, type TouchableProps } from '@/components/ui';
import { findStrings, parkingStrings } from '@/i18n/parking';
import { formatRegistration } from '@/lib/vehicles/vehicleText';

export function FindVehicleTouchable({
  vehicle,
  fix,
  ...props
}: TouchableProps & { vehicle: Vehicle; fix: ParkingFix }) {
  return (
    <Touchable
      {...props}
      aria-label={findStrings.formatLink(
        formatRegistration(vehicle.registration),
        fix.bayNote ?? parkingStrings.parked,
      )}
      onPress={() => router.navigate(`/vehicles/${vehicle.id}/find`)}
    />
  );
}
