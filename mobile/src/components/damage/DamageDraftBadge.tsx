import type { Vehicle } from '@prepline/domain';
import { Badge } from '@/components/ui';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { damageStrings } from '@/i18n/damage';
import { listDamageDrafts } from '@/lib/damage/damageItems';

export function DamageDraftBadge({ vehicle }: { vehicle: Vehicle }) {
  const isManager = useIsManager();
  if (listDamageDrafts(vehicle).length === 0) return null;
  return (
    <Badge tone="warning" icon="damage" label={isManager ? damageStrings.draftBadge : damageStrings.reportedBadge} />
  );
}
