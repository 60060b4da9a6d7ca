import { router } from 'expo-router';
import { ListRow } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import type { VehicleJob } from '@/lib/jobLists';
import { formatJobEstimate, getJobPath } from '@/lib/jobText';
import { getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { JobStateBadge } from './JobStateBadge';

export function JobRow({ vehicle, job }: VehicleJob) {
  const subtitle = joinDetails(getProcessName(useSettings(), job.processId), formatJobEstimate(job));
  const openJob = vehicle.status === 'archived' ? undefined : () => router.navigate(getJobPath(job));
  return (
    <ListRow
      title={job.title}
      subtitle={subtitle}
      trailing={<JobStateBadge vehicle={vehicle} job={job} />}
      onPress={openJob}
    />
  );
}
