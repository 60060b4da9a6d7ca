import type { Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { DamageDraftBanner } from '@/components/damage/DamageDraftBanner';
import { Badge, Banner, Row } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { archiveStrings } from '@/i18n/archive';
import { lookupStrings } from '@/i18n/vehicles';
import { formatTimestampDate } from '@/lib/time';
import { listWarningBadges } from '@/lib/vehicles/vehicleBadges';
import { findOpenRetest } from '@/lib/vehicles/vehicleJobs';
import { FailedTestBadge } from './FailedTestBadge';
import { HoldCard } from './HoldCard';
import { KeyHolderBadge } from './KeyHolder';
import { ObsoleteAdvisoryBanner } from './ObsoleteAdvisoryBanner';
import { RecallBanner } from './RecallBanner';

/** What needs attention on a vehicle, shown above its tabs. */
export function VehicleAlerts({ vehicle }: { vehicle: Vehicle }) {
  const { timeZone } = useWorkspace();
  const warnings = listWarningBadges(vehicle, useToday());
  const { canManage } = useVehiclePermissions(vehicle);
  const retest = findOpenRetest(vehicle);
  const hasMissingDetails = vehicle.make === null && vehicle.model === null && !vehicle.lookupPending;

  if (vehicle.archivedAt !== null) {
    const message = archiveStrings.formatArchivedOn(formatTimestampDate(vehicle.archivedAt, timeZone));
    return <Banner icon="archive" message={message} detail={archiveStrings.readOnly} />;
  }
  return (
    <>
      {(retest || warnings.length > 0 || vehicle.keyHolderUid !== null) && (
        <Row gap="xs" isWrapping>
          {retest && <FailedTestBadge retest={retest} />}
          <KeyHolderBadge vehicle={vehicle} />
          {warnings.map((warning) => (
            <Badge key={warning.label} {...warning} />
          ))}
        </Row>
      )}
      {canManage && hasMissingDetails && (
        <Banner
          icon="edit"
          message={lookupStrings.missingDetails}
          onPress={() => router.navigate(`/vehicles/${vehicle.id}/edit`)}
        />
      )}
      <RecallBanner vehicle={vehicle} />
      <ObsoleteAdvisoryBanner vehicle={vehicle} />
      <HoldCard vehicle={vehicle} />
      <DamageDraftBanner vehicle={vehicle} />
    </>
  );
}
