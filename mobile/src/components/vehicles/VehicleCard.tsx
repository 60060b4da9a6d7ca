import { listProcessSteps, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, ColourBadge, Column, Row } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useSettings } from '@/hooks/useWorkspaceState';
import { vehicleStrings } from '@/i18n/vehicles';
import { joinDetails } from '@/lib/text';
import { formatRecordText, formatVehicleName } from '@/lib/vehicleText';
import { NumberPlate } from './NumberPlate';
import { PriorityBadge } from './PriorityBadge';
import { VehicleThumbnail } from './VehicleThumbnail';

export const VehicleCard = memo(function VehicleCard({ vehicle }: { vehicle: Vehicle }) {
  const theme = useTheme();
  const steps = listProcessSteps(vehicle, useSettings());
  const activeSteps = steps.filter(({ assignment }) => assignment.state === 'active');
  const stepColours = { done: theme.successFill, active: theme.actionFill, pending: theme.borderStrong };
  const description = joinDetails(formatVehicleName(vehicle), formatRecordText(vehicle.colour));

  return (
    <Card onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}>
      <Row gap="md">
        <VehicleThumbnail colour={vehicle.colour} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" justify="space-between" isWrapping>
            <NumberPlate registration={vehicle.registration} />
            <PriorityBadge vehicle={vehicle} />
          </Row>
          <AppText variant="bodyStrong" tone={description ? 'primary' : 'secondary'} numberOfLines={2}>
            {description || (vehicle.lookupPending ? vehicleStrings.lookupPending : vehicleStrings.unknownVehicle)}
          </AppText>
        </Column>
      </Row>
      {steps.length > 0 && (
        <Row gap="xs">
          {steps.map(({ assignment }) => (
            <View key={assignment.id} style={[styles.step, { backgroundColor: stepColours[assignment.state] }]} />
          ))}
        </Row>
      )}
      {vehicle.status !== 'ready' && (
        <Row gap="xs" isWrapping>
          {activeSteps.map(({ process }) => (
            <ColourBadge key={process.id} label={process.name} colour={process.colour} />
          ))}
          {steps.length === 0 && <Badge label={vehicleStrings.noProcesses} />}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ step: { flex: 1, height: 6, borderRadius: RADIUS.pill } });
