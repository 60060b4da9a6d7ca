import { listAvailableProcesses, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { boardStrings } from '@/i18n/jobs';
import { listHeldVehicles, summariseProcess } from '@/lib/jobs/jobBoard';
import { BoardHoldsCard } from './BoardHoldsCard';
import { BoardProcessCard } from './BoardProcessCard';
import { BoardUnassignedCard } from './BoardUnassignedCard';

const MIN_COLUMN_WIDTH = 300;
const MAX_PLATE_COUNTS = { phone: 5, tablet: 14 };
const CELL_PADDING = SPACING.md / 2;

/** Held vehicles, every process, then vehicles without one: one column on a phone, several on a tablet. */
export const Board = memo(function Board({ vehicles }: { vehicles: readonly Vehicle[] }) {
  const [columnCount, setColumnCount] = useState(1);
  const isReadOnly = useIsReadOnly();
  const heldVehicles = listHeldVehicles(vehicles);
  const unassignedVehicles = vehicles.filter(({ status }) => status === 'checked_in');
  const maxPlateCount = columnCount === 1 ? MAX_PLATE_COUNTS.phone : MAX_PLATE_COUNTS.tablet;
  // Rounded down, because three exact thirds can add up to more than the row and wrap.
  const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` as const }];

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) =>
        setColumnCount(Math.max(1, Math.floor(nativeEvent.layout.width / MIN_COLUMN_WIDTH)))
      }
    >
      {vehicles.every(({ status }) => status !== 'in_prep') && (
        <View style={[styles.cell, styles.fullWidth]}>
          <Banner
            tone="action"
            message={boardStrings.emptyTitle}
            detail={boardStrings.emptyMessage}
            onPress={isReadOnly ? undefined : () => router.navigate('/check-in')}
          />
        </View>
      )}
      {heldVehicles.length > 0 && (
        <View style={cellStyle}>
          <BoardHoldsCard heldVehicles={heldVehicles} />
        </View>
      )}
      {listAvailableProcesses(useSettings()).map((process) => (
        <View key={process.id} style={cellStyle}>
          <BoardProcessCard summary={summariseProcess(process, vehicles)} maxPlateCount={maxPlateCount} />
        </View>
      ))}
      {unassignedVehicles.length > 0 && (
        <View style={cellStyle}>
          <BoardUnassignedCard vehicles={unassignedVehicles} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  fullWidth: { width: '100%' },
});
