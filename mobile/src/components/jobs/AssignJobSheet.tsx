import { actions, canChangeJobsIn, type Job } from '@prepline/domain';
import { OptionSheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';

export function AssignJobSheet({ job }: { job: Job }) {
  const submitAction = useSubmitAction();
  const { members } = useSettings();
  const options = members
    .filter((member) => member.active && canChangeJobsIn(member, job.processId))
    .map(({ uid, displayName }) => ({ value: uid, label: displayName }))
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <OptionSheet
      title={jobStrings.assign}
      options={[{ value: null, label: jobStrings.nobody }, ...options]}
      value={job.assigneeUid}
      onSelect={(assigneeUid) => submitAction(actions.editJob(job, { assigneeUid }))}
    />
  );
}
