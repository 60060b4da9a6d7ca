import { createOperations, type Action, type Vehicle } from '@prepline/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ConfirmSheet } from '@/components/ui';
import { useAdapters, useMemberServices } from '@/hooks/useServices';
import { archiveStrings } from '@/i18n/archive';
import { commonStrings } from '@/i18n/common';
import { describeErrorCode } from '@/i18n/errors';
import { checkInStrings } from '@/i18n/vehicles';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { getErrorCode } from '@/services/api/ApiError';
import { pushOperations } from '@/services/api/sync';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import { ARCHIVE_SEARCH_QUERY_KEY } from './useArchive';

interface Rejection {
  code?: string;
  existingId?: string;
}

function showOutcome(registration: string, rejection: Rejection | undefined): void {
  if (!rejection) return showToast({ message: archiveStrings.formatRestored(registration) });
  const { code = 'invalid_operation', existingId } = rejection;
  if (code !== 'duplicate_registration') return showToast({ tone: 'danger', message: describeErrorCode(code) });
  openSheet(
    <ConfirmSheet
      title={checkInStrings.formatDuplicate(registration)}
      message={archiveStrings.duplicateMessage}
      confirmLabel={checkInStrings.openExisting}
      onConfirm={() => router.navigate(`/vehicles/${existingId}`)}
    />,
  );
}

/** The mutation that submits an action which restores `vehicle`, and shows its outcome. */
export function useRestoreVehicle(vehicle: Vehicle) {
  const { api, clock, identity, replica, syncEngine } = useMemberServices();
  const { createId } = useAdapters();
  const queryClient = useQueryClient();

  async function submitRestoration(action: Action): Promise<Rejection | undefined> {
    const { view } = replica.store.getState();
    if (!view) throw new Error(`restoring vehicleId ${vehicle.id} requires a completed first pull`);
    // The outbox predicts only vehicles on the phone, where one stays until the server confirms its archiving.
    if (view.vehicles.get(vehicle.id)?.status === 'archived') {
      const result = await replica.submit(action);
      return result.ok ? undefined : result;
    }

    const operations = createOperations(action, { state: view, uid: identity.uid, now: clock.getNow(), createId });
    const { results } = await pushOperations(api, { operations });
    await syncEngine.sync();
    void queryClient.invalidateQueries({ queryKey: [ARCHIVE_SEARCH_QUERY_KEY] });
    return results.find((result) => result.status !== 200);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: submitRestoration,
    onSuccess: (rejection) => showOutcome(formatRegistration(vehicle.registration), rejection),
    onError: showRequestFailure,
  });

  function showRequestFailure(error: Error, action: Action): void {
    showToast({
      tone: 'danger',
      message: describeErrorCode(getErrorCode(error)),
      actions: [{ label: commonStrings.retry, onPress: () => mutate(action) }],
    });
  }

  return { restoreVehicle: mutate, isRestoring: isPending };
}
