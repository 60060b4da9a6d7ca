import { findCurrentParkingFix, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, ListGroup, Row, Sheet, Touchable } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { SPACING } from '@/constants/theme';
import { lotMapStrings } from '@/i18n/parking';
import { formatVehicleAppearance } from '@/lib/parking/parkingText';
import { getNamePlaceholder } from '@/lib/vehicles/vehicleText';
import { closeSheet } from '@/stores/sheetStore';

const MAX_ROW_COUNT = 50;

function openVehicle(vehicle: Vehicle): void {
  closeSheet();
  router.navigate(`/vehicles/${vehicle.id}`);
}

function ClusterRow({ vehicle }: { vehicle: Vehicle }) {
  const bayNote = findCurrentParkingFix(vehicle)?.bayNote;
  return (
    <Touchable onPress={() => openVehicle(vehicle)} style={styles.row}>
      <Column gap="xs" isFlexible>
        <Row justify="space-between">
          <NumberPlate registration={vehicle.registration} size="small" />
          <AppText variant="captionStrong" tone="secondary" numberOfLines={1}>
            {bayNote}
          </AppText>
        </Row>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {formatVehicleAppearance(vehicle) || getNamePlaceholder(vehicle.lookupPending)}
        </AppText>
      </Column>
      <Icon name="forward" size={18} tone="secondary" />
    </Touchable>
  );
}

/** The vehicles that share one marker on the lot map. */
export function ClusterSheet({ vehicles }: { vehicles: readonly Vehicle[] }) {
  return (
    <Sheet title={lotMapStrings.formatCluster(vehicles.length)}>
      <ListGroup>
        {vehicles.slice(0, MAX_ROW_COUNT).map((vehicle) => (
          <ClusterRow key={vehicle.id} vehicle={vehicle} />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
