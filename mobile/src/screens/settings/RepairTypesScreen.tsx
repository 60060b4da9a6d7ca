import { findRoutingRule } from '@prepline/domain';
import { AppText, Banner, EmptyState, ListGroup } from '@/components/ui';
import { RepairTypeRow } from '@/components/workflow/RepairTypeRow';
import { RepairTypeSheet } from '@/components/workflow/RepairTypeSheet';
import { WorkflowScreen } from '@/components/workflow/WorkflowScreen';
import { useSettings } from '@/hooks/useWorkspaceState';
import { repairTypeStrings } from '@/i18n/workflow';
import { sortByName } from '@/lib/settingNames';

export function RepairTypesScreen() {
  const settings = useSettings();
  const repairTypes = sortByName(settings.repairTypes);
  const unroutedCount = repairTypes.filter(({ name }) => !findRoutingRule(settings, name)).length;

  return (
    <WorkflowScreen title={repairTypeStrings.title} addLabel={repairTypeStrings.add} addSheet={<RepairTypeSheet />}>
      {repairTypes.length === 0 ? (
        <EmptyState icon="routing" title={repairTypeStrings.emptyTitle} message={repairTypeStrings.emptyMessage} />
      ) : (
        <AppText tone="secondary">{repairTypeStrings.introduction}</AppText>
      )}
      {unroutedCount > 0 && (
        <Banner
          tone="warning"
          message={repairTypeStrings.formatUnroutedCount(unroutedCount)}
          detail={repairTypeStrings.unroutedHint}
        />
      )}
      <ListGroup>
        {repairTypes.map((repairType) => (
          <RepairTypeRow key={repairType.id} repairType={repairType} />
        ))}
      </ListGroup>
    </WorkflowScreen>
  );
}
