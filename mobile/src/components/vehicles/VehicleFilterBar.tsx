import { listAvailableProcesses } from '@prepline/domain';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, OptionSheet, SearchField, type Option } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useWorkspaceState';
import { vehicleStrings } from '@/i18n/vehicles';
import { STATUS_FILTERS, type VehicleFilters } from '@/lib/vehicleFilters';
import { openSheet } from '@/stores/sheetStore';

const STATUS_OPTIONS = STATUS_FILTERS.map((value) => ({ value, label: vehicleStrings.statuses[value] }));

interface FilterChipProps<Value> {
  title: string;
  anyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({ title, anyLabel, options, value, onChange }: FilterChipProps<Value>) {
  const label = options.find((option) => option.value === value)?.label ?? anyLabel;
  const openOptions = () =>
    openSheet(
      <OptionSheet<Value | null>
        title={title}
        options={[{ value: null, label: anyLabel }, ...options]}
        value={value}
        onSelect={onChange}
      />,
    );
  return (
    <Chip
      kind="menu"
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      isSelected={value !== null}
      onPress={openOptions}
    />
  );
}

export function VehicleFilterBar({
  filters,
  onChange,
}: {
  filters: VehicleFilters;
  onChange: (filters: VehicleFilters) => void;
}) {
  const processOptions = listAvailableProcesses(useSettings()).map(({ id, name, colour }) => ({
    value: id,
    label: name,
    colour,
  }));
  return (
    <>
      <SearchField
        label={vehicleStrings.search}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ ...filters, searchText })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.chips}
      >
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
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.lg, flexGrow: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
