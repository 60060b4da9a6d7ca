import type { Vehicle } from '@prepline/domain';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { CardGrid } from '@/components/ui';
import { matchesStockNumber } from '@/lib/vehicles/vehicleFilters';
import { VehicleCard } from './VehicleCard';

const getVehicleKey = (vehicle: Vehicle) => vehicle.id;

interface VehicleListProps {
  vehicles: readonly Vehicle[];
  /** The one site that the screen's heading names. A vehicle at any other site shows its own. */
  selectedSiteId: string | undefined;
  /** A vehicle shows its stock number when this text matches it. */
  searchText: string;
  header: ReactNode;
  emptyState: ReactElement;
  footer: ReactElement | null;
}

export function VehicleList({ vehicles, selectedSiteId, searchText, header, emptyState, footer }: VehicleListProps) {
  const renderVehicle = useCallback(
    ({ item }: { item: Vehicle }) => (
      <VehicleCard
        vehicle={item}
        hasSiteBadge={item.siteId !== selectedSiteId}
        hasStockNumberBadge={matchesStockNumber(item, searchText)}
      />
    ),
    [selectedSiteId, searchText],
  );

  return (
    <CardGrid
      data={vehicles}
      renderItem={renderVehicle}
      keyExtractor={getVehicleKey}
      header={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
    />
  );
}
