import { actions, isJobOpen, type Vehicle } from '@prepline/domain';
import { navigateBack } from '@/components/shell/BackHeader';
import { ConfirmSheet, ReasonSheet } from '@/components/ui';
import { JobTitleList } from '@/components/vehicles/JobTitleList';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { vehicleDetailStrings as strings } from '@/i18n/vehicles';
import { undoArchiving } from '@/lib/vehicles/undoArchiving';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import { useRestoreVehicle } from './useRestoreVehicle';

/** "Mark complete" and "Archive", with the confirmation that each needs. */
export function useVehicleClosingActions(vehicle: Vehicle) {
  const submitAction = useSubmitAction();
  const { restoreVehicle } = useRestoreVehicle(vehicle);
  const registration = formatRegistration(vehicle.registration);
  const openJobs = vehicle.jobs.filter(isJobOpen);

  const markComplete = (reason?: string) => submitAction(actions.markVehicleComplete(vehicle.id, reason));

  function askCompletionReason(): void {
    openSheet(
      <ReasonSheet
        title={strings.markComplete}
        subtitle={strings.formatOpenJobsWarning(openJobs.length)}
        confirmLabel={strings.markComplete}
        suggestions={strings.completionReasons}
        onSubmit={markComplete}
      >
        <JobTitleList jobs={openJobs} />
      </ReasonSheet>,
    );
  }

  async function archiveVehicle(): Promise<void> {
    if (!(await submitAction(actions.archiveVehicle(vehicle.id)))) return;
    navigateBack();
    showToast({
      message: strings.formatArchived(registration),
      actions: [{ label: commonStrings.undo, onPress: () => restoreVehicle(undoArchiving(vehicle)) }],
    });
  }

  function confirmArchiving(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={strings.formatArchiveTitle(registration)}
        message={strings.archiveMessage}
        confirmLabel={strings.archive}
        onConfirm={archiveVehicle}
      />,
    );
  }

  return { completeVehicle: openJobs.length > 0 ? askCompletionReason : markComplete, confirmArchiving };
}
