import type { Vehicle } from '@prepline/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useVehicle } from '@/hooks/useWorkspaceState';
import { MissingVehicleScreen } from './MissingVehicleScreen';

/** Supplies the vehicle of the route's `vehicleId`, which can leave the phone while its screen is open. */
export function VehicleGate({ children }: { children: (vehicle: Vehicle) => ReactNode }) {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(vehicleId);
  return vehicle ? children(vehicle) : <MissingVehicleScreen vehicleId={vehicleId} />;
}
