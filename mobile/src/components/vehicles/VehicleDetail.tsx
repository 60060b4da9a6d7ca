import { isJobCosted, type Vehicle } from '@prepline/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { VehicleActivityTab } from '@/components/activity/VehicleActivityTab';
import { VehicleDamageTab } from '@/components/damage/VehicleDamageTab';
import { StackScreen } from '@/components/shell/StackScreen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AppText, Button, Card, IconButton, SegmentedControl } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { useInitialScroll } from '@/hooks/vehicles/useInitialScroll';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { commonStrings } from '@/i18n/common';
import { processStrings, vehicleDetailStrings as strings } from '@/i18n/vehicles';
import { countDamageItems } from '@/lib/damage/damageItems';
import { openSheet } from '@/stores/sheetStore';
import { AssignProcessesSheet } from './AssignProcessesSheet';
import { NumberPlate } from './NumberPlate';
import { ProcessTrack } from './ProcessTrack';
import { VehicleAlerts } from './VehicleAlerts';
import { VehicleDetailsTab } from './VehicleDetailsTab';
import { VehicleHeading } from './VehicleHeading';
import { VehicleJobsTab } from './VehicleJobsTab';
import { VehicleMenuSheet } from './VehicleMenuSheet';
import { VehicleStats } from './VehicleStats';

function listTabs(vehicle: Vehicle) {
  return [
    { value: 'jobs', label: strings.formatJobsTab(vehicle.jobs.filter(isJobCosted).length) },
    { value: 'damage', label: strings.formatDamageTab(countDamageItems(vehicle)) },
    { value: 'activity', label: strings.activityTab },
    { value: 'details', label: strings.detailsTab },
  ] as const;
}

/** The page of an active or archived vehicle. The route's `tab` parameter selects the tab, and a link to it scrolls there. */
export function VehicleDetail({ vehicle, footer }: { vehicle: Vehicle; footer: ReactNode }) {
  const refresh = usePullToRefresh();
  const { canManage } = useVehiclePermissions(vehicle);
  const params = useLocalSearchParams<{ tab?: string }>();
  const tabs = listTabs(vehicle);
  const selectedTab = tabs.find(({ value }) => value === params.tab)?.value ?? 'jobs';
  const { scrollRef, onTargetLayout } = useInitialScroll(params.tab !== undefined);

  return (
    <StackScreen
      scrollRef={scrollRef}
      refresh={refresh}
      title={<NumberPlate registration={vehicle.registration} size="large" />}
      trailing={
        <IconButton
          icon="more"
          label={commonStrings.moreActions}
          onPress={() => openSheet(<VehicleMenuSheet vehicle={vehicle} />)}
        />
      }
      header={<SyncBanner />}
      footer={footer}
    >
      <VehicleHeading vehicle={vehicle} />
      <VehicleAlerts vehicle={vehicle} />
      {vehicle.processes.length > 0 && <ProcessTrack vehicle={vehicle} isEditable={canManage} />}
      {vehicle.status === 'checked_in' && canManage && (
        <Card>
          <AppText tone="secondary">{processStrings.emptyMessage}</AppText>
          <Button
            label={processStrings.assign}
            icon="process"
            onPress={() => openSheet(<AssignProcessesSheet vehicle={vehicle} />)}
          />
        </Card>
      )}
      <VehicleStats vehicle={vehicle} />
      <View onLayout={onTargetLayout}>
        <SegmentedControl segments={tabs} value={selectedTab} onChange={(tab) => router.setParams({ tab })} />
      </View>
      {selectedTab === 'jobs' && <VehicleJobsTab vehicle={vehicle} />}
      {selectedTab === 'damage' && <VehicleDamageTab vehicle={vehicle} />}
      {selectedTab === 'activity' && <VehicleActivityTab vehicle={vehicle} />}
      {selectedTab === 'details' && <VehicleDetailsTab vehicle={vehicle} />}
    </StackScreen>
  );
}
