import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { StackScreen } from '@/components/shell/StackScreen';
import { CardList, EmptyState, Skeleton } from '@/components/ui';
import { ArchivedVehicleCard } from '@/components/vehicles/ArchivedVehicleCard';
import { ArchiveError } from '@/components/vehicles/ArchiveError';
import { VehicleSearchField } from '@/components/vehicles/VehicleSearchField';
import { SPACING } from '@/constants/theme';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { useArchiveSearch } from '@/hooks/vehicles/useArchive';
import { archiveStrings as strings } from '@/i18n/archive';

/** The loading, error or empty state below the loaded pages. */
function SearchStatus({
  query,
  hasSearchText,
}: {
  query: ReturnType<typeof useArchiveSearch>;
  hasSearchText: boolean;
}) {
  const { autoArchiveDays } = useWorkspace();
  if (query.isPending) return <Skeleton />;
  if (query.isFetchingNextPage) return <Skeleton cardCount={1} />;
  if (query.isError)
    return (
      <ArchiveError error={query.error} onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch} />
    );
  if (query.data.length > 0) return null;
  return hasSearchText ? (
    <EmptyState icon="search" tone="neutral" title={strings.noResultsTitle} message={strings.noResultsMessage} />
  ) : (
    <EmptyState icon="archive" title={strings.emptyTitle} message={strings.formatEmptyMessage(autoArchiveDays)} />
  );
}

export function ArchiveScreen() {
  const params = useLocalSearchParams<{ search?: string }>();
  const [searchText, setSearchText] = useState(params.search ?? '');
  const query = useArchiveSearch(searchText);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <StackScreen
      isScrollable={false}
      title={strings.title}
      header={<VehicleSearchField value={searchText} onChangeText={setSearchText} />}
    >
      <CardList
        data={query.data ?? []}
        renderItem={({ item }) => <ArchivedVehicleCard vehicle={item} />}
        keyExtractor={(vehicle) => vehicle.id}
        refreshing={query.isRefetching && !query.isPlaceholderData}
        onRefresh={() => void query.refetch()}
        onEndReached={loadNextPage}
        ListFooterComponent={<SearchStatus query={query} hasSearchText={searchText !== ''} />}
        ListFooterComponentStyle={styles.footer}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
