import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LotMap } from '@/components/parking/LotMap';
import { SetupChecklist } from '@/components/settings/SetupChecklist';
import { TabScreen } from '@/components/shell/TabScreen';
import { TrialBanner } from '@/components/shell/TrialBanner';
import { Column, Row } from '@/components/ui';
import { CheckInButton } from '@/components/vehicles/CheckInButton';
import { NoMatchingVehicles, NoVehicles, SearchArchiveButton } from '@/components/vehicles/VehicleEmptyStates';
import { SortChip, VehicleFilterBar } from '@/components/vehicles/VehicleFilterBar';
import { VehicleList } from '@/components/vehicles/VehicleList';
import { SPACING } from '@/constants/theme';
import { useIsReadOnly, useToday } from '@/hooks/useNow';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useIsManager, useWorkspace } from '@/hooks/useWorkspaceState';
import { useIndexedVehicles, useSiteVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { vehicleStrings } from '@/i18n/vehicles';
import { joinDetails } from '@/lib/text';
import { filterVehicles, hasFilters, NO_FILTERS, sortVehicles, type SortOrder } from '@/lib/vehicles/vehicleFilters';

export function VehiclesScreen() {
  const workspace = useWorkspace();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const canCheckIn = useIsManager() && !isReadOnly;
  const siteFilter = useSiteFilter();
  const allEntries = useIndexedVehicles();
  const siteEntries = useSiteVehicles();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('urgency');
  const [isMapVisible, setIsMapVisible] = useState(false);
  const isSearching = filters.searchText !== '';
  // A search covers every site, so that a car is found wherever it is.
  const searchedEntries = isSearching ? allEntries : siteEntries;
  const sortedEntries = useMemo(() => sortVehicles(searchedEntries, sortOrder), [searchedEntries, sortOrder]);
  const vehicles = useMemo(
    () => filterVehicles(sortedEntries, filters, today).map(({ vehicle }) => vehicle),
    [sortedEntries, filters, today],
  );

  const filterBar = (
    <VehicleFilterBar
      filters={filters}
      onChange={setFilters}
      isMapVisible={isMapVisible}
      onToggleMap={() => setIsMapVisible(!isMapVisible)}
    >
      {!isMapVisible && <SortChip value={sortOrder} onChange={setSortOrder} />}
    </VehicleFilterBar>
  );
  const noResults = vehicles.length === 0 && hasFilters(filters) && (
    <NoMatchingVehicles searchText={filters.searchText} onClear={() => setFilters(NO_FILTERS)} />
  );
  const map = (
    <Column isFlexible style={styles.map}>
      {filterBar}
      {noResults ? (
        <ScrollView keyboardShouldPersistTaps="handled">{noResults}</ScrollView>
      ) : (
        <LotMap vehicles={vehicles} />
      )}
    </Column>
  );
  const list = (
    <>
      <VehicleList
        vehicles={vehicles}
        selectedSiteId={siteFilter.siteIds.length === 1 ? siteFilter.siteIds[0] : undefined}
        searchText={filters.searchText}
        header={
          <>
            {/* These are hidden during a search, so that the first result is above the keyboard. */}
            {!isSearching && <TrialBanner />}
            {!isSearching && <SetupChecklist />}
            {filterBar}
          </>
        }
        emptyState={noResults || <NoVehicles />}
        footer={
          vehicles.length > 0 ? (
            <Row>
              <SearchArchiveButton searchText={filters.searchText} />
            </Row>
          ) : null
        }
      />
      {canCheckIn && <CheckInButton isFloating={vehicles.length > 0} />}
    </>
  );

  return (
    <TabScreen
      isWide
      isScrollable={false}
      title={vehicleStrings.title}
      overline={joinDetails(workspace.name, siteFilter.label)}
      onOverlinePress={siteFilter.openPicker}
    >
      {isMapVisible ? map : list}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ map: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
