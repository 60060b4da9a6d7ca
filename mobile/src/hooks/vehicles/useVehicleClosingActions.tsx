import { actions, isJobOpen, type Vehicle } from '@prepline/domain';
import { navigateBack } from '@/components/shell/BackHeader';
import { ConfirmSheet, ListGroup, ListRow, ReasonSheet } from '@/components/ui';
import { vehicleDetailStrings as strings } from '@/i18n/vehicles';
import { getProcessName } from '@/lib/settingNames';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';

/** "Mark complete" and "Archive", with the confirmation that each needs. */
export function useVehicleClosingActions(vehicle: Vehicle) {
  const settings = useSettings();
  const submitAction = useSubmitAction();
  const registration = formatRegistration(vehicle.registration);
  const openJobs = vehicle.jobs.filter(isJobOpen);

  async function markComplete(reason?: string): Promise<boolean> {
    const isSaved = await submitAction(actions.markVehicleComplete(vehicle.id, reason));
    if (isSaved) showToast({ message: strings.formatReady(registration) });
    return isSaved;
  }

  function askCompletionReason(): void {
    openSheet(
      <ReasonSheet
        title={strings.markComplete}
        subtitle={strings.formatOpenJobsWarning(openJobs.length)}
        confirmLabel={strings.markComplete}
        suggestions={strings.completionReasons}
        onSubmit={markComplete}
      >
        <ListGroup>
          {openJobs.map((job) => (
            <ListRow key={job.id} title={job.title} subtitle={getProcessName(settings, job.processId)} />
          ))}
        </ListGroup>
      </ReasonSheet>,
    );
  }

  async function archiveVehicle(): Promise<void> {
    if (!(await submitAction(actions.archiveVehicle(vehicle.id)))) return;
    navigateBack();
    showToast({ message: strings.formatArchived(registration) });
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
