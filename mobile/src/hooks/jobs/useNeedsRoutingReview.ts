import { isJobOpen, type Job } from '@prepline/domain';
import { useIsManager } from '@/hooks/useWorkspaceState';

export function useNeedsRoutingReview(job: Job): boolean {
  return useIsManager() && job.needsRoutingReview && isJobOpen(job);
}
