import type { Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { Button, ConfirmSheet } from '@/components/ui';
import { useRestoreVehicle } from '@/hooks/vehicles/useArchive';
import { archiveStrings } from '@/i18n/archive';
import { describeErrorCode } from '@/i18n/errors';
import { checkInStrings } from '@/i18n/vehicles';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { getErrorCode } from '@/services/api/ApiError';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import type { PushResult } from '@/types/api';

function showFailure(code = 'invalid_operation'): void {
  showToast({ tone: 'danger', message: describeErrorCode(code) });
}

export function RestoreVehicleButton({ vehicle }: { vehicle: Vehicle }) {
  const { mutateAsync, isPending } = useRestoreVehicle(vehicle.id);
  const registration = formatRegistration(vehicle.registration);

  function showOutcome(rejection: PushResult | undefined): void {
    if (!rejection) return showToast({ message: archiveStrings.formatRestored(registration) });
    if (rejection.code !== 'duplicate_registration') return showFailure(rejection.code);
    openSheet(
      <ConfirmSheet
        title={checkInStrings.formatDuplicate(registration)}
        message={archiveStrings.duplicateMessage}
        confirmLabel={checkInStrings.openExisting}
        onConfirm={() => router.navigate(`/vehicles/${rejection.existingId}`)}
      />,
    );
  }

  const restoreVehicle = () => mutateAsync().then(showOutcome, (error) => showFailure(getErrorCode(error)));
  return <Button icon="undo" label={archiveStrings.restore} isLoading={isPending} onPress={restoreVehicle} />;
}
