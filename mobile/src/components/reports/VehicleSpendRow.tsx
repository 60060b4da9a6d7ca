import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { SPACING } from '@/constants/theme';
import { useWorkspaceState } from '@/hooks/useWorkspaceState';
import { formatPence } from '@/lib/money';
import { describeCosts } from '@/lib/reports/reportText';
import { joinDetails } from '@/lib/text';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';
import type { Reports } from '@/types/reports';

/** Opens the vehicle, unless it is archived and so not on the phone. */
export function VehicleSpendRow({ vehicle }: { vehicle: Reports['costs']['vehicles'][number] }) {
  const isSynced = useWorkspaceState((state) => state.vehicles.has(vehicle.vehicleId));
  const content = (
    <>
      <Row justify="space-between" isWrapping>
        <NumberPlate registration={vehicle.registration} size="small" />
        <AppText variant="bodyStrong">{formatPence(vehicle.spendPence)}</AppText>
      </Row>
      <Row>
        <AppText variant="caption" tone="secondary" isFlexible>
          {joinDetails(formatMakeAndModel(vehicle), describeCosts(vehicle))}
        </AppText>
        {isSynced && <Icon name="forward" size={16} tone="secondary" />}
      </Row>
    </>
  );

  return isSynced ? (
    <Touchable onPress={() => router.navigate(`/vehicles/${vehicle.vehicleId}`)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.xs, paddingVertical: SPACING.md } });
