import type { Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';
import { NumberPlate } from './NumberPlate';
import { PriorityBadge } from './PriorityBadge';

/** One line that identifies a vehicle and opens it. */
export function VehicleLink({ vehicle }: { vehicle: Vehicle }) {
  return (
    <Touchable onPress={() => router.navigate(`/vehicles/${vehicle.id}`)} style={styles.link}>
      <NumberPlate registration={vehicle.registration} />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {formatMakeAndModel(vehicle)}
      </AppText>
      <PriorityBadge vehicle={vehicle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    minHeight: TARGET_SIZE.standard,
    paddingVertical: SPACING.sm,
  },
  name: { flexGrow: 1 },
});
