import { actions, isJobOpen } from '@prepline/domain';
import { ConfirmSheet, MenuSheet } from '@/components/ui';
import { useJobTimerActions } from '@/hooks/jobs/useJobTimerActions';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { openSheet } from '@/stores/sheetStore';
import { EditJobSheet } from './EditJobSheet';
import { MoveJobSheet } from './MoveJobSheet';

export function JobMenuSheet({ vehicle, job }: VehicleJob) {
  const submitAction = useSubmitAction();
  const { completeJob } = useJobTimerActions(vehicle, job);
  const canManage = useIsManager() && isJobOpen(job);

  function confirmCancellation(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={jobStrings.cancelTitle}
        message={jobStrings.cancelMessage}
        confirmLabel={jobStrings.cancel}
        cancelLabel={jobStrings.keep}
        onConfirm={() => submitAction(actions.cancelJob(job))}
      />,
    );
  }

  return (
    <MenuSheet
      title={job.title}
      items={[
        { label: jobStrings.edit, icon: 'edit', onPress: () => openSheet(<EditJobSheet job={job} />) },
        canManage && { label: jobStrings.move, icon: 'move', onPress: () => openSheet(<MoveJobSheet job={job} />) },
        canManage &&
          job.state === 'approved' && {
            label: jobStrings.completeWithoutTimer,
            description: jobStrings.completeWithoutTimerDescription,
            icon: 'check',
            onPress: completeJob,
          },
        canManage && { label: jobStrings.cancel, icon: 'cancelled', isDestructive: true, onPress: confirmCancellation },
      ]}
    />
  );
}
