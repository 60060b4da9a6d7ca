import { isManager } from '@prepline/domain';
import { EmptyState } from '@/components/ui';
import { useMember } from '@/hooks/useWorkspaceState';
import { jobListStrings } from '@/i18n/jobs';
import type { JobStage } from '@/lib/jobs/jobStages';

export function EmptyJobList({ stage, hasRunningJob }: { stage: JobStage; hasRunningJob: boolean }) {
  const member = useMember();
  if (!isManager(member) && member.processIds.length === 0)
    return (
      <EmptyState icon="process" title={jobListStrings.noProcessTitle} message={jobListStrings.noProcessMessage} />
    );
  const title = hasRunningJob && stage === 'toDo' ? jobListStrings.noNextJob : jobListStrings.emptyTitles[stage];
  return <EmptyState icon="jobs" title={title} message={jobListStrings.emptyMessages[stage]} />;
}
