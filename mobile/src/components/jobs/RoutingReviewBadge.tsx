import type { Job } from '@prepline/domain';
import { Badge } from '@/components/ui';
import { useNeedsRoutingReview } from '@/hooks/jobs/useNeedsRoutingReview';
import { routingReviewStrings } from '@/i18n/jobs';

export function RoutingReviewBadge({ job }: { job: Job }) {
  if (!useNeedsRoutingReview(job)) return null;
  return <Badge tone="warning" icon="routing" label={routingReviewStrings.badge} />;
}
