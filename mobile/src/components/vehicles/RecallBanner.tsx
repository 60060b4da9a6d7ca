import { actions, hasOutstandingRecall, type Vehicle } from '@prepline/domain';
import { Banner, ConfirmSheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { recallStrings } from '@/i18n/vehicles';
import { openSheet } from '@/stores/sheetStore';

export function RecallBanner({ vehicle }: { vehicle: Vehicle }) {
  const submitAction = useSubmitAction();
  const { canManage } = useVehiclePermissions(vehicle);
  if (!hasOutstandingRecall(vehicle)) return null;

  function confirmResolution(): void {
    openSheet(
      <ConfirmSheet
        title={recallStrings.resolveTitle}
        message={recallStrings.resolveMessage}
        confirmLabel={recallStrings.resolve}
        onConfirm={() => submitAction(actions.updateVehicle(vehicle.id, { isRecallResolved: true }))}
      />,
    );
  }

  return (
    <Banner
      tone="danger"
      message={recallStrings.statuses.outstanding}
      detail={recallStrings.advice}
      onPress={canManage ? confirmResolution : undefined}
    />
  );
}
