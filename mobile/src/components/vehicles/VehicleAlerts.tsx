import type { Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { DamageDraftBanner } from '@/components/damage/DamageDraftBanner';
import { Banner } from '@/components/ui';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { archiveStrings } from '@/i18n/archive';
import { lookupStrings } from '@/i18n/vehicles';
import { formatTimestampDate } from '@/lib/time';
import { hasMissingDetails } from '@/lib/vehicles/vehicleText';
import { HoldCard } from './HoldCard';
import { ObsoleteAdvisoryBanner } from './ObsoleteAdvisoryBanner';
import { RecallBanner } from './RecallBanner';

/** What needs attention on a vehicle, shown above its tabs. */
export function VehicleAlerts({ vehicle }: { vehicle: Vehicle }) {
  const { timeZone } = useWorkspace();
  const { canManage } = useVehiclePermissions(vehicle);

  if (vehicle.archivedAt !== null) {
    const message = archiveStrings.formatArchivedOn(formatTimestampDate(vehicle.archivedAt, timeZone));
    return <Banner icon="archive" message={message} detail={archiveStrings.readOnly} />;
  }
  return (
    <>
      {canManage && hasMissingDetails(vehicle) && (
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
