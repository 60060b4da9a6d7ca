import { isVehicleUnfinished, type Vehicle } from '@prepline/domain';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { vehicleDetailStrings } from '@/i18n/vehicles';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { showToast } from '@/stores/showToast';

/** Announces that `vehicle` has become ready, by any member's action, while the caller's screen has focus. */
export function useReadyToast(vehicle: Vehicle): void {
  const navigation = useNavigation();
  const previousVehicle = useRef(vehicle);
  useEffect(() => {
    if (vehicle.status === 'ready' && isVehicleUnfinished(previousVehicle.current) && navigation.isFocused())
      showToast({ message: vehicleDetailStrings.formatReady(formatRegistration(vehicle.registration)) });
    previousVehicle.current = vehicle;
  }, [vehicle, navigation]);
}
