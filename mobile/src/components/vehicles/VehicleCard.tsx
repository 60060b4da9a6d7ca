import { findOpenHold, hasOutstandingRecall, type ProcessStep, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DamageDraftBadge } from '@/components/damage/DamageDraftBadge';
import { ParkingLink } from '@/components/parking/ParkingLink';
import { AppText, Badge, Card, ColourBadge, Row, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useSettings } from '@/hooks/useWorkspaceState';
import { vehicleStrings } from '@/i18n/vehicles';
import { listStepsByProgress } from '@/lib/vehicles/listStepsByProgress';
import { getSiteName } from '@/lib/settingNames';
import { describeRecall } from '@/lib/vehicles/vehicleBadges';
import { HoldBadge } from './HoldBadge';
import { KeyHolderBadge } from './KeyHolder';
import { PriorityBadge } from './PriorityBadge';
import { VehicleIdentity } from './VehicleIdentity';

function StepBar({ steps }: { steps: ProcessStep[] }) {
  const theme = useTheme();
  const stepColours = { done: theme.successFill, active: theme.actionFill, pending: theme.borderStrong };
  return (
    <Row gap="xs">
      {steps.map(({ assignment }) => (
        <View key={assignment.id} style={[styles.step, { backgroundColor: stepColours[assignment.state] }]} />
      ))}
    </Row>
  );
}

interface VehicleCardProps {
  vehicle: Vehicle;
  hasSiteBadge: boolean;
}

export const VehicleCard = memo(function VehicleCard({ vehicle, hasSiteBadge }: VehicleCardProps) {
  const settings = useSettings();
  const steps = listStepsByProgress(vehicle, settings);
  const activeSteps = steps.filter(({ assignment }) => assignment.state === 'active');
  const hold = findOpenHold(vehicle);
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
            {hasOutstandingRecall(vehicle) && <Badge {...describeRecall(vehicle.recallStatus)} />}
            <DamageDraftBadge vehicle={vehicle} />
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
  badges: { paddingVertical: SPACING.md },
  parking: { maxWidth: '45%' },
});
