import { routeRepair, type RepairType } from '@prepline/domain';
import { ColourDot, Icon, ListRow } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { repairTypeStrings } from '@/i18n/workflow';
import { capitaliseFirst } from '@/lib/text';
import { openSheet } from '@/stores/sheetStore';
import { RepairTypeSheet } from './RepairTypeSheet';

const MARK_SIZE = 16;

export function RepairTypeRow({ repairType }: { repairType: RepairType }) {
  const { process, needsRoutingReview } = routeRepair(useSettings(), repairType.name);
  return (
    <ListRow
      title={capitaliseFirst(repairType.name)}
      subtitle={needsRoutingReview ? repairTypeStrings.unrouted : repairTypeStrings.formatRoute(process.name)}
      tone={needsRoutingReview ? 'warning' : undefined}
      leading={
        needsRoutingReview ? (
          <Icon name="warning" size={MARK_SIZE} tone="warning" />
        ) : (
          <ColourDot colour={process.colour} size={MARK_SIZE} />
        )
      }
      onPress={() => openSheet(<RepairTypeSheet repairType={repairType} />)}
    />
  );
}
