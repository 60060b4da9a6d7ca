import type { Vehicle } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Column, Row } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import { listWarningBadges } from '@/lib/vehicles/vehicleBadges';
import { findOpenRetest } from '@/lib/vehicles/vehicleJobs';
import { formatRecordText, formatVehicleName, getNamePlaceholder } from '@/lib/vehicles/vehicleText';
import { DetailsCaption } from './DetailsCaption';
import { FailedTestBadge } from './FailedTestBadge';
import { KeyHolderBadge } from './KeyHolder';
import { PriorityBadge } from './PriorityBadge';

function WarningBadges({ vehicle }: { vehicle: Vehicle }) {
  const warnings = listWarningBadges(vehicle, useToday(), useWorkspace().timeZone);
  const retest = findOpenRetest(vehicle);
  return (
    <>
      {retest && <FailedTestBadge retest={retest} />}
      {warnings.map((warning) => (
        <Badge key={warning.label} {...warning} />
      ))}
      <KeyHolderBadge vehicle={vehicle} />
    </>
  );
}

/** The name, followed by the badges, which wrap below it when they do not fit beside it. */
export function VehicleHeading({ vehicle }: { vehicle: Vehicle }) {
  const { colour, fuelType, stockNo, keyTag, lookupPending } = vehicle;
  const details = [
    formatRecordText(colour),
    formatRecordText(fuelType),
    stockNo,
    keyTag && vehicleFieldStrings.formatKeyTag(keyTag),
  ];
  return (
    <Row isWrapping>
      <Column gap="none" style={styles.name}>
        <AppText variant="heading" role="heading" numberOfLines={3}>
          {formatVehicleName(vehicle) || getNamePlaceholder(lookupPending)}
        </AppText>
        <DetailsCaption details={details} />
      </Column>
      <PriorityBadge vehicle={vehicle} />
      {vehicle.status !== 'archived' && <WarningBadges vehicle={vehicle} />}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' } });
