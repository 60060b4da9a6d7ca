import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { HeldVehicleRow } from '@/components/jobs/HeldVehicleRow';
import { SiteFilterChip } from '@/components/jobs/SiteFilterChip';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Card, CardGrid, EmptyState } from '@/components/ui';
import { useJobVehicles } from '@/hooks/jobs/useJobVehicles';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { holdStrings } from '@/i18n/holds';
import { boardStrings } from '@/i18n/jobs';
import { listHeldVehicles } from '@/lib/jobs/jobBoard';

export function HeldVehiclesScreen() {
  const vehicles = useJobVehicles();
  const heldVehicles = useMemo(() => listHeldVehicles(vehicles), [vehicles]);
  const hasSiteChoice = useSiteFilter().openPicker !== undefined;
  return (
    <RoleGate minimumRole="manager">
      <StackScreen isWide isScrollable={false} title={holdStrings.onHold} header={<SyncBanner />}>
        <CardGrid
          data={heldVehicles}
          renderItem={({ item }) => (
            <Card style={styles.card}>
              <HeldVehicleRow {...item} />
            </Card>
          )}
          keyExtractor={({ vehicle }) => vehicle.id}
          header={hasSiteChoice && <SiteFilterChip />}
          ListEmptyComponent={
            <EmptyState icon="hold" title={boardStrings.noHoldsTitle} message={boardStrings.noHoldsMessage} />
          }
        />
      </StackScreen>
    </RoleGate>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
