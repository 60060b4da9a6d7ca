import type { Job } from '@prepline/domain';
import { ListGroup, ListRow } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { getProcessName } from '@/lib/settingNames';

/** The jobs that a confirmation affects. */
export function JobTitleList({ jobs }: { jobs: readonly Job[] }) {
  const settings = useSettings();
  return (
    <ListGroup>
      {jobs.map((job) => (
        <ListRow key={job.id} title={job.title} subtitle={getProcessName(settings, job.processId)} />
      ))}
    </ListGroup>
  );
}
