import { useMemo } from 'react';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { useIndexedVehicles } from './useVehicleIndex';

/** Names an active vehicle, other than `vehicleId`, that has `stockNo`. A duplicate is allowed, so it only warns. */
export function useStockNumberWarning(vehicleId: string, stockNo: string): string | undefined {
  const entries = useIndexedVehicles();
  return useMemo(() => {
    const normalisedStockNo = stockNo.trim().toUpperCase();
    if (normalisedStockNo === '') return undefined;
    const match = entries.find(
      ({ vehicle }) => vehicle.id !== vehicleId && vehicle.stockNo?.toUpperCase() === normalisedStockNo,
    );
    return (
      match &&
      vehicleFieldStrings.formatDuplicateStockNo(normalisedStockNo, formatRegistration(match.vehicle.registration))
    );
  }, [entries, vehicleId, stockNo]);
}
