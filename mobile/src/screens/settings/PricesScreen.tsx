import { countMissingPrices } from '@prepline/domain';
import { AppText, Banner, CardList, Column, EmptyState, SectionHeader } from '@/components/ui';
import { PriceCard } from '@/components/workflow/PriceCard';
import { RepairTypeSheet } from '@/components/workflow/RepairTypeSheet';
import { StandardPricesLink } from '@/components/workflow/StandardPricesLink';
import { WorkflowScreen } from '@/components/workflow/WorkflowScreen';
import { useSettings } from '@/hooks/useWorkspaceState';
import { priceStrings, repairTypeStrings } from '@/i18n/workflow';
import { sortByName } from '@/lib/settingNames';

export function PricesScreen() {
  const settings = useSettings();
  const missingCount = countMissingPrices(settings);
  const exampleCount = settings.priceEntries.filter(({ isExample }) => isExample).length;
  const header = (
    <>
      <StandardPricesLink />
      <Column gap="none">
        <SectionHeader title={priceStrings.repairs} />
        {settings.repairTypes.length > 0 && (
          <AppText variant="caption" tone="secondary">
            {priceStrings.introduction}
          </AppText>
        )}
      </Column>
      {missingCount > 0 && (
        <Banner tone="warning" icon="error" message={priceStrings.formatMissingCount(missingCount)} />
      )}
      {exampleCount > 0 && <Banner tone="action" message={priceStrings.formatExampleCount(exampleCount)} />}
    </>
  );

  return (
    <WorkflowScreen
      isScrollable={false}
      title={priceStrings.title}
      addLabel={repairTypeStrings.add}
      addSheet={<RepairTypeSheet />}
    >
      <CardList
        data={sortByName(settings.repairTypes)}
        renderItem={({ item }) => <PriceCard repairType={item.name} />}
        keyExtractor={({ id }) => id}
        header={header}
        ListEmptyComponent={
          <EmptyState icon="price" title={repairTypeStrings.emptyTitle} message={repairTypeStrings.emptyMessage} />
        }
      />
    </WorkflowScreen>
  );
}
