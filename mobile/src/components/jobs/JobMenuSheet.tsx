import { actions, canChangeJobsIn, isJobOpen } from '@prepline/domain';
import { ConfirmSheet, MenuSheet, OptionSheet } from '@/components/ui';
import { useJobTimerActions } from '@/hooks/useJobTimerActions';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobLists';
import { openSheet } from '@/stores/sheetStore';
import { EditJobSheet } from './EditJobSheet';
import { MoveJobSheet } from './MoveJobSheet';

export function JobMenuSheet({ vehicle, job }: VehicleJob) {
  const settings = useSettings();
  const submitAction = useSubmitAction();
  const { completeJob } = useJobTimerActions(vehicle, job);
  const canManage = useIsManager() && isJobOpen(job);

  function chooseAssignee(): void {
    const members = settings.members.filter((member) => member.active && canChangeJobsIn(member, job.processId));
    const options = members
      .map(({ uid, displayName }) => ({ value: uid, label: displayName }))
      .sort((first, second) => first.label.localeCompare(second.label));
    openSheet(
      <OptionSheet
        title={jobStrings.assign}
        options={[{ value: null, label: jobStrings.nobody }, ...options]}
        value={job.assigneeUid}
        onSelect={(assigneeUid) => submitAction(actions.editJob(job, { assigneeUid }))}
      />,
    );
  }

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
        canManage && { label: jobStrings.assign, icon: 'account', onPress: chooseAssignee },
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
