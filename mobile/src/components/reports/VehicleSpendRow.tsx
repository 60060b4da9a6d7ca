import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Row, Touchable } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { SPACING } from '@/constants/theme';
import { useWorkspaceState } from '@/hooks/useWorkspaceState';
import { formatPence } from '@/lib/money';
import { describeCosts } from '@/lib/reports/reportText';
import { joinDetails } from '@/lib/text';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';
import type { Reports } from '@/types/reports';

export function VehicleSpendRow({ vehicle }: { vehicle: Reports['costs']['vehicles'][number] }) {
  // An archived vehicle is not on the phone, so the archive screen fetches it.
  const isOnPhone = useWorkspaceState((state) => state.vehicles.has(vehicle.vehicleId));
  const path = `${isOnPhone ? '/vehicles' : '/archive'}/${vehicle.vehicleId}`;
  return (
    <Touchable onPress={() => router.navigate(path)} style={styles.row}>
      <Column gap="xs" isFlexible>
        <Row justify="space-between" isWrapping>
          <NumberPlate registration={vehicle.registration} size="small" />
          <AppText variant="bodyStrong">{formatPence(vehicle.spendPence)}</AppText>
        </Row>
        <AppText variant="caption" tone="secondary">
          {joinDetails(formatMakeAndModel(vehicle), describeCosts(vehicle))}
        </AppText>
      </Column>
      <Icon name="forward" size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
