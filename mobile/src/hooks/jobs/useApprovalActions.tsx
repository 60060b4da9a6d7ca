import { actions, combineActions, type Job } from '@prepline/domain';
import { ReasonSheet } from '@/components/ui';
import { approvalStrings } from '@/i18n/jobs';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import { useSubmitAction } from '@/hooks/useSubmitAction';

export function useApprovalActions(jobs: readonly Job[]) {
  const submitAction = useSubmitAction();

  async function approveJobs(): Promise<void> {
    if (await submitAction(combineActions(...jobs.map(actions.approveJob))))
      showToast({ message: approvalStrings.formatApproved(jobs.length) });
  }

  async function rejectJobs(reason: string): Promise<boolean> {
    const isSaved = await submitAction(combineActions(...jobs.map((job) => actions.rejectJob(job, reason))));
    if (isSaved) showToast({ message: approvalStrings.formatRejected(jobs.length) });
    return isSaved;
  }

  function openRejectSheet(): void {
    const label = approvalStrings.formatReject(jobs.length);
    openSheet(
      <ReasonSheet
        isDestructive
        title={label}
        subtitle={jobs.map((job) => job.title).join(', ')}
        confirmLabel={label}
        suggestions={approvalStrings.rejectReasons}
        onSubmit={rejectJobs}
      />,
    );
  }

  return { approveJobs, openRejectSheet };
}
