import type { Vehicle } from '@prepline/domain';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardGrid } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { VehicleCard } from './VehicleCard';

const getVehicleKey = (vehicle: Vehicle) => vehicle.id;

interface VehicleListProps {
  vehicles: readonly Vehicle[];
  /** The one site that the screen's heading names. A vehicle at any other site shows its own. */
  selectedSiteId: string | undefined;
  /** A search can match a stock number, so its results show theirs. */
  isSearching: boolean;
  header: ReactNode;
  emptyState: ReactElement;
  footer: ReactElement | null;
}

export function VehicleList({ vehicles, selectedSiteId, isSearching, header, emptyState, footer }: VehicleListProps) {
  const renderVehicle = useCallback(
    ({ item }: { item: Vehicle }) => (
      <VehicleCard vehicle={item} hasSiteBadge={item.siteId !== selectedSiteId} hasStockNumberBadge={isSearching} />
    ),
    [selectedSiteId, isSearching],
  );

  return (
    <CardGrid
      data={vehicles}
      renderItem={renderVehicle}
      keyExtractor={getVehicleKey}
      header={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
