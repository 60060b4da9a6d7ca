import { router } from 'expo-router';
import { Button, EmptyState } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useIndexedVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { archiveStrings } from '@/i18n/archive';
import { vehicleStrings as strings } from '@/i18n/vehicles';

export function SearchArchiveButton({ searchText }: { searchText: string }) {
  const openArchive = () => router.navigate({ pathname: '/archive', params: { search: searchText } });
  return <Button variant="text" icon="archive" label={archiveStrings.search} onPress={openArchive} />;
}

export function NoVehicles() {
  const isManager = useIsManager();
  const isReadOnly = useIsReadOnly();
  const { openPicker } = useSiteFilter();
  const hasVehiclesAtOtherSites = useIndexedVehicles().length > 0;

  if (hasVehiclesAtOtherSites && openPicker) {
    return (
      <EmptyState icon="site" title={strings.emptySiteTitle} message={strings.emptySiteMessage}>
        <Button size="standard" variant="secondary" label={strings.changeSite} onPress={openPicker} />
      </EmptyState>
    );
  }
  if (isReadOnly)
    return (
      <EmptyState
        icon="vehicle"
        tone="neutral"
        title={strings.readOnlyEmptyTitle}
        message={strings.readOnlyEmptyMessage}
      />
    );
  if (!isManager)
    return (
      <EmptyState icon="vehicle" title={strings.processUserEmptyTitle} message={strings.processUserEmptyMessage} />
    );
  return (
    <EmptyState icon="vehicle" title={strings.emptyTitle} message={strings.emptyMessage}>
      <Button
        size="standard"
        variant="secondary"
        icon="import"
        label={strings.importStock}
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

export function NoMatchingVehicles({ searchText, onClear }: { searchText: string; onClear: () => void }) {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={strings.noResultsTitle}
      message={searchText ? strings.noSearchResultsMessage : strings.noResultsMessage}
    >
      {searchText !== '' && <SearchArchiveButton searchText={searchText} />}
      <Button size="standard" variant="secondary" label={strings.clearFilters} onPress={onClear} />
    </EmptyState>
  );
}
