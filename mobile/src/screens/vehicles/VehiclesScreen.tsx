import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TabScreen } from '@/components/shell/TabScreen';
import { TrialBanner } from '@/components/shell/TrialBanner';
import { Button, CardList, EmptyState } from '@/components/ui';
import { StatusTiles } from '@/components/vehicles/StatusTiles';
import { VehicleCard } from '@/components/vehicles/VehicleCard';
import { VehicleFilterBar } from '@/components/vehicles/VehicleFilterBar';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsReadOnly, useToday } from '@/hooks/useNow';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useIndexedVehicles, useSiteVehicles } from '@/hooks/useVehicleIndex';
import { useIsManager, useWorkspace } from '@/hooks/useWorkspaceState';
import { checkInStrings, vehicleStrings } from '@/i18n/vehicles';
import type { IndexedVehicle } from '@/lib/createVehicleIndex';
import { joinDetails } from '@/lib/text';
import { filterVehicles, NO_FILTERS } from '@/lib/vehicleFilters';

const renderVehicle = ({ item }: { item: IndexedVehicle }) => <VehicleCard vehicle={item.vehicle} />;
const getVehicleKey = ({ vehicle }: IndexedVehicle) => vehicle.id;

function NoVehicles() {
  if (useIsManager())
    return <EmptyState icon="vehicle" title={vehicleStrings.emptyTitle} message={vehicleStrings.emptyMessage} />;
  return (
    <EmptyState
      icon="vehicle"
      title={vehicleStrings.processUserEmptyTitle}
      message={vehicleStrings.processUserEmptyMessage}
    />
  );
}

export function VehiclesScreen() {
  const workspace = useWorkspace();
  const today = useToday();
  const isManager = useIsManager();
  const isReadOnly = useIsReadOnly();
  const siteFilter = useSiteFilter();
  const allEntries = useIndexedVehicles();
  const siteEntries = useSiteVehicles();
  const [filters, setFilters] = useState(NO_FILTERS);
  const hasVehicles = allEntries.length > 0;
  // A search covers every site, so that a car is found wherever it is.
  const searchedEntries = filters.searchText === '' ? siteEntries : allEntries;
  const entries = useMemo(() => filterVehicles(searchedEntries, filters, today), [searchedEntries, filters, today]);

  const header = (
    <>
      <TrialBanner />
      {hasVehicles && <StatusTiles value={filters.status} onChange={(status) => setFilters({ ...filters, status })} />}
      <VehicleFilterBar filters={filters} onChange={setFilters} />
    </>
  );
  const noResults = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={vehicleStrings.noResultsTitle}
      message={vehicleStrings.noResultsMessage}
    >
      <Button
        label={vehicleStrings.clearFilters}
        variant="secondary"
        size="standard"
        onPress={() => setFilters(NO_FILTERS)}
      />
    </EmptyState>
  );
  const isFiltered = filters.searchText !== '' || filters.status !== null || filters.processId !== null;

  return (
    <TabScreen
      isScrollable={false}
      title={vehicleStrings.title}
      overline={joinDetails(workspace.name, siteFilter.label)}
      onOverlinePress={siteFilter.openPicker}
    >
      <CardList
        data={entries}
        renderItem={renderVehicle}
        keyExtractor={getVehicleKey}
        header={header}
        ListEmptyComponent={isFiltered ? noResults : <NoVehicles />}
      />
      {isManager && !isReadOnly && (
        <Button
          label={checkInStrings.title}
          icon="add"
          style={styles.floatingButton}
          onPress={() => router.navigate('/check-in')}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: '0 6px 16px rgba(79, 70, 229, 0.35)',
  },
});
