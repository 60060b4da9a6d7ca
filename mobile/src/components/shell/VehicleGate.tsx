import type { Vehicle } from '@prepline/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsManager, useVehicle } from '@/hooks/useWorkspaceState';
import { shellStrings } from '@/i18n/shell';
import { UnavailableScreen } from './UnavailableScreen';

/** Supplies the vehicle of the route's `vehicleId`, which can leave the phone while its screen is open. */
export function VehicleGate({ children }: { children: (vehicle: Vehicle) => ReactNode }) {
  const vehicle = useVehicle(useLocalSearchParams<{ vehicleId: string }>().vehicleId);
  const isManager = useIsManager();
  if (vehicle) return children(vehicle);
  return (
    <UnavailableScreen
      icon="vehicle"
      title={shellStrings.vehicleMissingTitle}
      message={shellStrings.vehicleMissingMessages[isManager ? 'manager' : 'processUser']}
    />
  );
}
