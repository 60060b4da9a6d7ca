import { findOpenHold, hasOutstandingRecall, type ProcessStep, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DamageDraftBadge } from '@/components/damage/DamageDraftBadge';
import { ParkingLink } from '@/components/parking/ParkingLink';
import { AppText, Badge, Card, ColourBadge, Row, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { vehicleFieldStrings, vehicleStrings } from '@/i18n/vehicles';
import { listStepsByProgress } from '@/lib/vehicles/listStepsByProgress';
import { getSiteName } from '@/lib/settingNames';
import { describeRecall } from '@/lib/vehicles/vehicleBadges';
import { findOpenRetest } from '@/lib/vehicles/vehicleJobs';
import { hasMissingDetails } from '@/lib/vehicles/vehicleText';
import { FailedTestBadge } from './FailedTestBadge';
import { HoldBadge } from './HoldBadge';
import { KeyHolderBadge } from './KeyHolder';
import { PriorityBadge } from './PriorityBadge';
import { VehicleIdentity } from './VehicleIdentity';

/** An active process is half filled, so that a vehicle with one process does not look finished. */
const STEP_FILL_WIDTHS = { done: '100%', active: '50%', pending: '0%' } as const;

function StepBar({ steps }: { steps: ProcessStep[] }) {
  const theme = useTheme();
  return (
    <Row gap="xs">
      {steps.map(({ assignment: { id, state } }) => (
        <View key={id} style={[styles.step, { backgroundColor: theme.borderStrong }]}>
          <View
            style={[
              styles.stepFill,
              {
                width: STEP_FILL_WIDTHS[state],
                backgroundColor: state === 'done' ? theme.successFill : theme.actionFill,
              },
            ]}
          />
        </View>
      ))}
    </Row>
  );
}

interface VehicleCardProps {
  vehicle: Vehicle;
  hasSiteBadge: boolean;
  hasStockNumberBadge: boolean;
}

export const VehicleCard = memo(function VehicleCard({ vehicle, hasSiteBadge, hasStockNumberBadge }: VehicleCardProps) {
  const settings = useSettings();
  const isManager = useIsManager();
  const steps = listStepsByProgress(vehicle, settings);
  const activeSteps = steps.filter(({ assignment }) => assignment.state === 'active');
  const hold = findOpenHold(vehicle);
  const retest = findOpenRetest(vehicle);
  const openVehicle = () => router.navigate(`/vehicles/${vehicle.id}`);

  return (
    // The wrapper extends the touch target to the whole card. It has no role, so the two buttons inside are not nested.
    <Touchable role={undefined} accessible={false} tabIndex={-1} onPress={openVehicle} style={styles.growing}>
      <Card style={styles.card}>
        <Touchable onPress={openVehicle} style={styles.summary}>
          <VehicleIdentity vehicle={vehicle} badge={<PriorityBadge vehicle={vehicle} />} />
          {steps.length > 0 && <StepBar steps={steps} />}
          {hold && (
            <Row gap="xs" isWrapping>
              <HoldBadge vehicle={vehicle} />
              <AppText variant="caption" tone="secondary" numberOfLines={2}>
                {hold.note}
              </AppText>
            </Row>
          )}
          {vehicle.keyHolderUid !== null && (
            <Row>
              <KeyHolderBadge vehicle={vehicle} />
            </Row>
          )}
        </Touchable>
        <Row align="flex-end">
          <Row gap="xs" isFlexible isWrapping style={styles.badges}>
            {activeSteps.map(({ process }) => (
              <ColourBadge key={process.id} label={process.name} colour={process.colour} />
            ))}
            {vehicle.status === 'checked_in' && <Badge label={vehicleStrings.noProcesses} />}
            {isManager && hasMissingDetails(vehicle) && (
              <Badge tone="warning" icon="warning" label={vehicleStrings.checkRegistration} />
            )}
            {retest && <FailedTestBadge retest={retest} />}
            {hasOutstandingRecall(vehicle) && <Badge {...describeRecall(vehicle.recallStatus)} />}
            <DamageDraftBadge vehicle={vehicle} />
            {hasStockNumberBadge && vehicle.stockNo !== null && (
              <Badge label={vehicleFieldStrings.formatStockNo(vehicle.stockNo)} />
            )}
            {hasSiteBadge && <Badge icon="site" label={getSiteName(settings, vehicle.siteId)} />}
          </Row>
          <View style={styles.parking}>
            <ParkingLink vehicle={vehicle} />
          </View>
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  // The last row supplies the bottom spacing, so that the parking link's touch target adds no height.
  card: { flexGrow: 1, gap: 0, paddingBottom: 0 },
  summary: { gap: SPACING.md },
  step: { flex: 1, height: 6, borderRadius: RADIUS.pill },
  stepFill: { height: '100%', borderRadius: RADIUS.pill },
  badges: { paddingVertical: SPACING.md },
  parking: { maxWidth: '45%' },
});
