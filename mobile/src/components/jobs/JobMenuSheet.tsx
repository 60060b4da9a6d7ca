import { actions, isJobOpen, type Job } from '@prepline/domain';
import { ConfirmSheet, MenuSheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { openSheet } from '@/stores/sheetStore';
import { EditJobSheet } from './EditJobSheet';
import { MoveJobSheet } from './MoveJobSheet';

export function JobMenuSheet({ job }: { job: Job }) {
  const submitAction = useSubmitAction();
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
        canManage && { label: jobStrings.cancel, icon: 'cancelled', isDestructive: true, onPress: confirmCancellation },
      ]}
    />
  );
}
