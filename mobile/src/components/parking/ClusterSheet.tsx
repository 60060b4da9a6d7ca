import { findCurrentParkingFix, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { AppText, ListGroup, ListRow, Sheet } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { lotMapStrings } from '@/i18n/parking';
import { joinDetails } from '@/lib/text';
import { formatMakeAndModel, formatRecordText, getNamePlaceholder } from '@/lib/vehicles/vehicleText';
import { closeSheet } from '@/stores/sheetStore';

const MAX_ROW_COUNT = 50;

function openVehicle(vehicle: Vehicle): void {
  closeSheet();
  router.navigate(`/vehicles/${vehicle.id}`);
}

/** The vehicles that share one marker on the lot map. */
export function ClusterSheet({ vehicles }: { vehicles: readonly Vehicle[] }) {
  return (
    <Sheet title={lotMapStrings.formatCluster(vehicles.length)}>
      <ListGroup>
        {vehicles.slice(0, MAX_ROW_COUNT).map((vehicle) => (
          <ListRow
            key={vehicle.id}
            title={formatMakeAndModel(vehicle) || getNamePlaceholder(vehicle.lookupPending)}
            subtitle={joinDetails(formatRecordText(vehicle.colour), findCurrentParkingFix(vehicle)?.bayNote)}
            leading={<NumberPlate registration={vehicle.registration} size="small" />}
            onPress={() => openVehicle(vehicle)}
          />
        ))}
      </ListGroup>
      {vehicles.length > MAX_ROW_COUNT && (
        <AppText tone="secondary" isCentred>
          {lotMapStrings.formatUnlisted(vehicles.length - MAX_ROW_COUNT)}
        </AppText>
      )}
    </Sheet>
  );
}
