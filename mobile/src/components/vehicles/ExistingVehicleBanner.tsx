import type { Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { Banner } from '@/components/ui';
import { checkInStrings } from '@/i18n/vehicles';
import { formatRegistration } from '@/lib/vehicles/vehicleText';

/** Links to the vehicle that has the typed registration, or a similar one. */
export function ExistingVehicleBanner({ vehicle, isDuplicate }: { vehicle: Vehicle; isDuplicate: boolean }) {
  const formatMessage = isDuplicate ? checkInStrings.formatDuplicate : checkInStrings.formatSimilar;
  return (
    <Banner
      tone={isDuplicate ? 'danger' : 'warning'}
      message={formatMessage(formatRegistration(vehicle.registration))}
      detail={checkInStrings.openExisting}
      onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}
    />
  );
}
