import { actions, combineActions, isApprovalRequired, type Action, type Job } from '@prepline/domain';
import { Button, Row, type ButtonProps } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { approvalStrings } from '@/i18n/jobs';
import { plannedJobStrings as strings } from '@/i18n/vehicles';
import { showToast } from '@/stores/showToast';

interface PlannedJobButtonsProps extends Pick<ButtonProps, 'size' | 'isInert'> {
  jobs: readonly Job[];
  onSubmitted?: () => void;
}

/** Requests planned jobs. A manager can also approve them in the same step, if any needs approval. */
export function PlannedJobButtons({ jobs, onSubmitted, ...buttonProps }: PlannedJobButtonsProps) {
  const submitAction = useSubmitAction();
  const settings = useSettings();
  const approvalCount = jobs.filter((job) => isApprovalRequired(settings, job.processId)).length;
  const canApprove = useIsManager() && approvalCount > 0;
  const requestAction = combineActions(...jobs.map(actions.requestJob));
  const approveAction = combineActions(requestAction, ...jobs.map(actions.approveJob));

  async function submitJobs(action: Action, message: string): Promise<void> {
    if (!(await submitAction(action))) return;
    showToast({ message });
    onSubmitted?.();
  }

  return (
    <Row isWrapping>
      <Button
        {...buttonProps}
        isFlexible
        variant={canApprove ? 'secondary' : 'primary'}
        label={strings.formatRequest(jobs.length)}
        onPress={() => submitJobs(requestAction, strings.formatRequested(approvalCount, jobs.length - approvalCount))}
      />
      {canApprove && (
        <Button
          {...buttonProps}
          isFlexible
          label={strings.formatApprove(jobs.length)}
          onPress={() => submitJobs(approveAction, approvalStrings.formatApproved(jobs.length))}
        />
      )}
    </Row>
  );
}
