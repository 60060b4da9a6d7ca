import { router } from 'expo-router';
import { ListRow } from '@/components/ui';
import { useNeedsRoutingReview } from '@/hooks/jobs/useNeedsRoutingReview';
import { useSettings } from '@/hooks/useWorkspaceState';
import { routingReviewStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { formatJobCost } from '@/lib/jobs/jobText';
import { getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { JobStateBadge } from './JobStateBadge';

/** `detail` replaces the process name, in a list that shows one process. */
export function JobRow({ vehicle, job, detail }: VehicleJob & { detail?: string }) {
  const processName = getProcessName(useSettings(), job.processId);
  const subtitle = joinDetails(
    detail ?? processName,
    formatJobCost(job),
    useNeedsRoutingReview(job) && routingReviewStrings.badge,
  );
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
