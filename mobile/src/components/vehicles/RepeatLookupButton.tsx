import { actions, type Vehicle, type VehicleLookup, type VehicleUpdate } from '@prepline/domain';
import { useMutation } from '@tanstack/react-query';
import { Button, ConfirmSheet } from '@/components/ui';
import { useMemberServices } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { getLookupFailure } from '@/hooks/vehicles/useVehicleLookup';
import { lookupStrings, recallStrings } from '@/i18n/vehicles';
import { createDescriptionUpdate, createHistoryUpdate } from '@/lib/vehicles/vehicleLookupUpdates';
import { formatVehicleDescription } from '@/lib/vehicles/vehicleText';
import { lookUpVehicle } from '@/services/api/lookup';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';

/** Refreshes the MOT and recall fields. A description that differs is replaced only after confirmation. */
export function RepeatLookupButton({ vehicle }: { vehicle: Vehicle }) {
  const { api } = useMemberServices();
  const submitAction = useSubmitAction();
  const updateVehicle = (update: VehicleUpdate) => submitAction(actions.updateVehicle(vehicle.id, update));

  async function applyLookup(lookup: VehicleLookup): Promise<void> {
    if (!(await updateVehicle(createHistoryUpdate(vehicle, lookup)))) return;
    const description = formatVehicleDescription(lookup);
    const hasSameDescription = description === formatVehicleDescription(vehicle);
    if (lookup.recallStatus === 'unavailable') showToast({ tone: 'danger', message: recallStrings.checkFailed });
    else if (hasSameDescription) showToast({ message: lookupStrings.refreshed });
    if (hasSameDescription) return;
    openSheet(
      <ConfirmSheet
        title={lookupStrings.differenceTitle}
        message={lookupStrings.formatDifference(description)}
        confirmLabel={lookupStrings.replaceDetails}
        cancelLabel={lookupStrings.keepDetails}
        onConfirm={() => updateVehicle(createDescriptionUpdate(lookup))}
      />,
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => lookUpVehicle(api, vehicle.registration),
    onSuccess: applyLookup,
    onError: (error) => showToast({ tone: 'danger', message: lookupStrings.failures[getLookupFailure(error)] }),
  });

  return (
    <Button
      isFlexible
      size="standard"
      variant="secondary"
      icon="retry"
      label={lookupStrings.repeat}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
