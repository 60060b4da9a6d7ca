import type { Vehicle } from '@prepline/domain';
import { Badge } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { describePriority } from '@/lib/vehicles/vehicleBadges';

export function PriorityBadge({ vehicle }: { vehicle: Vehicle }) {
  return <Badge {...describePriority(vehicle, useWorkspace(), useToday())} />;
}
