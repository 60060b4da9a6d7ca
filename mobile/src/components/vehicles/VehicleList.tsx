import type { Vehicle } from '@prepline/domain';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { VehicleCard } from './VehicleCard';

const MIN_COLUMN_WIDTH = 360;
const MAX_COLUMN_COUNT = 3;

const getVehicleKey = (vehicle: Vehicle) => vehicle.id;

function countColumns(listWidth: number): number {
  return Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(listWidth / MIN_COLUMN_WIDTH)));
}

/** Divides the gaps between a row's cells, so that every card has the same width. */
function getCellPadding(columnIndex: number, columnCount: number) {
  return {
    paddingLeft: (SPACING.md * columnIndex) / columnCount,
    paddingRight: (SPACING.md * (columnCount - 1 - columnIndex)) / columnCount,
  };
}

interface VehicleListProps {
  vehicles: readonly Vehicle[];
  /** The one site that the screen's heading names. A vehicle at any other site shows its own. */
  selectedSiteId: string | undefined;
  header: ReactNode;
  emptyState: ReactElement;
  footer: ReactElement | null;
}

/** One column on a phone, and two or three on a tablet. */
export function VehicleList({ vehicles, selectedSiteId, header, emptyState, footer }: VehicleListProps) {
  const [columnCount, setColumnCount] = useState(1);
  const renderVehicle = useCallback(
    ({ item, index }: { item: Vehicle; index: number }) => (
      <View style={[styles.cell, getCellPadding(index % columnCount, columnCount)]}>
        <VehicleCard vehicle={item} hasSiteBadge={item.siteId !== selectedSiteId} />
      </View>
    ),
    [columnCount, selectedSiteId],
  );

  return (
    <View style={styles.container} onLayout={(event) => setColumnCount(countColumns(event.nativeEvent.layout.width))}>
      {/* The key discards the row heights of the previous grid, which FlashList keeps as minimum heights. */}
      <CardList
        key={columnCount}
        data={vehicles}
        numColumns={columnCount}
        renderItem={renderVehicle}
        keyExtractor={getVehicleKey}
        header={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, cell: { flexGrow: 1 }, footer: { paddingTop: SPACING.md } });
