import { actions, type Job } from '@prepline/domain';
import { OptionSheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { listProcessOptions } from '@/lib/processOptions';

/** Choosing the job's current process confirms its routing. */
export function MoveJobSheet({ job }: { job: Job }) {
  const submitAction = useSubmitAction();
  return (
    <OptionSheet
      title={jobStrings.move}
      options={listProcessOptions(useSettings())}
      value={job.processId}
      onSelect={(processId) => submitAction(actions.editJob(job, { processId, needsRoutingReview: false }))}
    />
  );
}
