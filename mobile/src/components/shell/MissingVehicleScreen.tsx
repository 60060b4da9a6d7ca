import { router } from 'expo-router';
import { useIsManager, useReplicaState } from '@/hooks/useWorkspaceState';
import { shellStrings } from '@/i18n/shell';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { UnavailableScreen } from './UnavailableScreen';

export function MissingVehicleScreen({ vehicleId }: { vehicleId: string }) {
  const isManager = useIsManager();
  const duplicateRegistration = useReplicaState(
    ({ outbox }) =>
      outbox.find(
        ({ operation, rejection }) =>
          rejection?.code === 'duplicate_registration' &&
          operation.op === 'set' &&
          operation.path === `vehicles/${vehicleId}`,
      )?.registration,
  );

  if (duplicateRegistration)
    return (
      <UnavailableScreen
        icon="vehicle"
        title={shellStrings.formatDuplicateTitle(formatRegistration(duplicateRegistration))}
        message={shellStrings.duplicateMessage}
        action={{ label: shellStrings.reviewCheckIn, onPress: () => router.replace('/settings/sync') }}
      />
    );
  return (
    <UnavailableScreen
      icon="vehicle"
      title={shellStrings.vehicleMissingTitle}
      message={shellStrings.vehicleMissingMessages[isManager ? 'manager' : 'processUser']}
    />
  );
}
