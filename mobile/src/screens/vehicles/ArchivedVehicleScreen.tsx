import type { Vehicle } from '@prepline/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { StackScreen } from '@/components/shell/StackScreen';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { Skeleton } from '@/components/ui';
import { ArchiveError } from '@/components/vehicles/ArchiveError';
import { RestoreVehicleButton } from '@/components/vehicles/RestoreVehicleButton';
import { VehicleDetail } from '@/components/vehicles/VehicleDetail';
import { useIsReadOnly } from '@/hooks/useNow';
import { useIsManager, useVehicle } from '@/hooks/useWorkspaceState';
import { useArchivedVehicle } from '@/hooks/vehicles/useArchive';
import { archiveStrings } from '@/i18n/archive';
import { hasStatus } from '@/services/api/ApiError';

function getLastSequence({ activityEvents }: Vehicle): number {
  return activityEvents.at(-1)?.sequence ?? 0;
}

export function ArchivedVehicleScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const { data: vehicle, error, refetch } = useArchivedVehicle(vehicleId);
  const localVehicle = useVehicle(vehicleId);
  // Until the next pull, the phone can still hold an active copy that predates the archiving.
  const isRestored =
    localVehicle?.archivedAt === null &&
    (vehicle ? getLastSequence(localVehicle) > getLastSequence(vehicle) : error !== null);
  const isReadOnly = useIsReadOnly();
  const canRestore = useIsManager() && !isReadOnly;

  if (isRestored) return <Redirect href={`/vehicles/${vehicleId}`} />;
  if (hasStatus(error, 404))
    return (
      <UnavailableScreen icon="archive" title={archiveStrings.missingTitle} message={archiveStrings.missingMessage} />
    );
  if (vehicle)
    return <VehicleDetail vehicle={vehicle} footer={canRestore && <RestoreVehicleButton vehicle={vehicle} />} />;
  return (
    <StackScreen title={archiveStrings.title}>
      {error ? <ArchiveError error={error} onRetry={refetch} /> : <Skeleton />}
    </StackScreen>
  );
}
