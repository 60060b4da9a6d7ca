import { routeRepair } from '@prepline/domain';
import { Badge, ColourBadge } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { repairTypeStrings } from '@/i18n/workflow';

export function RoutingBadge({ repairType }: { repairType: string }) {
  const { process, needsRoutingReview } = routeRepair(useSettings(), repairType);
  if (needsRoutingReview) return <Badge tone="warning" icon="warning" label={repairTypeStrings.unrouted} />;
  return <ColourBadge label={process.name} colour={process.colour} />;
}
