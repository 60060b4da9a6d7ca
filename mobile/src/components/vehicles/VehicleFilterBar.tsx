import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, Column, IconButton, OptionSheet, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useSiteVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { useSettings } from '@/hooks/useWorkspaceState';
import { vehicleStrings } from '@/i18n/vehicles';
import { listProcessOptions } from '@/lib/processOptions';
import { joinDetails } from '@/lib/text';
import { SORT_ORDERS, STATUS_FILTERS, type SortOrder, type VehicleFilters } from '@/lib/vehicles/vehicleFilters';
import { openSheet } from '@/stores/sheetStore';
import { FilterChip } from './FilterChip';
import { StatusTiles } from './StatusTiles';
import { VehicleSearchField } from './VehicleSearchField';

/** The least window width, in dp at the default text size, that fits the chips beside the search field. */
const MIN_SINGLE_ROW_WIDTH = 760;
const STATUS_OPTIONS = STATUS_FILTERS.map((value) => ({ value, label: vehicleStrings.statuses[value] }));
const SORT_OPTIONS = SORT_ORDERS.map((value) => ({ value, label: vehicleStrings.sortOrders[value] }));

export function SortChip({ value, onChange }: { value: SortOrder; onChange: (order: SortOrder) => void }) {
  const label = vehicleStrings.sortOrders[value];
  return (
    <Chip
      kind="button"
      icon="sort"
      label={label}
      accessibilityLabel={`${vehicleStrings.sort}: ${label}`}
      onPress={() =>
        openSheet(<OptionSheet title={vehicleStrings.sort} options={SORT_OPTIONS} value={value} onSelect={onChange} />)
      }
    />
  );
}

interface FilterToggleProps {
  filters: VehicleFilters;
  isExpanded: boolean;
  onPress: () => void;
}

function FilterToggle({ filters: { status, processId }, isExpanded, onPress }: FilterToggleProps) {
  const filterCount = [status, processId].filter((value) => value !== null).length;
  return (
    <IconButton
      icon="filter"
      tone={isExpanded ? 'action' : 'primary'}
      label={joinDetails(
        isExpanded ? vehicleStrings.hideFilters : vehicleStrings.showFilters,
        filterCount > 0 && vehicleStrings.formatFilterCount(filterCount),
      )}
      badgeCount={filterCount}
      onPress={onPress}
    />
  );
}

interface VehicleFilterBarProps {
  filters: VehicleFilters;
  onChange: (filters: VehicleFilters) => void;
  isMapVisible: boolean;
  onToggleMap: () => void;
  /** Further chips, after the filters. */
  children?: ReactNode;
}

/** The status tiles, search field and chips. A short window keeps the list's tiles and chips behind a button. */
export function VehicleFilterBar({ filters, onChange, isMapVisible, onToggleMap, children }: VehicleFilterBarProps) {
  const processOptions = listProcessOptions(useSettings());
  const hasVehicles = useSiteVehicles().length > 0;
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const isCollapsible = useIsShortWindow() && !isSingleRow && !isMapVisible;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded;
  const isSearching = filters.searchText !== '';
  const searchField = (
    <VehicleSearchField
      value={filters.searchText}
      onChangeText={(searchText) => onChange({ ...filters, searchText })}
    />
  );
  // Search stays available without vehicles, because it also covers other sites and the archive.
  if (!hasVehicles && !isMapVisible) return searchField;

  // The tiles are hidden during a search, so that the first result is above the keyboard.
  const tiles = !isMapVisible && !isSearching && !isCollapsed && (
    <StatusTiles value={filters.status} onChange={(status) => onChange({ ...filters, status })} />
  );
  // Two buttons would leave a small phone's search field too narrow for a registration.
  const mapToggle = !(isCollapsible && isSearching) && (
    <IconButton
      icon={isMapVisible ? 'list' : 'map'}
      label={isMapVisible ? vehicleStrings.showList : vehicleStrings.showMap}
      onPress={onToggleMap}
    />
  );
  const chips = (
    <>
      <FilterChip
        title={vehicleStrings.status}
        anyLabel={vehicleStrings.allStatuses}
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterChip
        title={vehicleStrings.process}
        anyLabel={vehicleStrings.allProcesses}
        options={processOptions}
        value={filters.processId}
        onChange={(processId) => onChange({ ...filters, processId })}
      />
      {children}
    </>
  );
  return (
    <>
      {!isCollapsible && tiles}
      <Row>
        <Column isFlexible>{searchField}</Column>
        {isSingleRow && chips}
        {mapToggle}
        {isCollapsible && (
          <FilterToggle filters={filters} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
        )}
      </Row>
      {isCollapsible && tiles}
      {!isSingleRow && !isCollapsed && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.chips}
        >
          {chips}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.lg, flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
