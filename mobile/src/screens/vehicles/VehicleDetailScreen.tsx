import { isJobCosted, type Vehicle } from '@prepline/domain';
import { useState } from 'react';
import { StackScreen } from '@/components/shell/StackScreen';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { AppText, Button, Card, IconButton, SegmentedControl } from '@/components/ui';
import { AssignProcessesSheet } from '@/components/vehicles/AssignProcessesSheet';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { ProcessTrack } from '@/components/vehicles/ProcessTrack';
import { VehicleDetailsTab } from '@/components/vehicles/VehicleDetailsTab';
import { VehicleJobsTab } from '@/components/vehicles/VehicleJobsTab';
import { VehicleMenuSheet } from '@/components/vehicles/VehicleMenuSheet';
import { VehicleHeading, VehicleStats } from '@/components/vehicles/VehicleSummary';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { processStrings, vehicleDetailStrings } from '@/i18n/vehicles';
import { openSheet } from '@/stores/sheetStore';

function VehicleDetail({ vehicle }: { vehicle: Vehicle }) {
  const refresh = usePullToRefresh();
  const [tab, setTab] = useState<'jobs' | 'details'>('jobs');
  const isEditable = vehicle.status !== 'archived';
  const canManage = useIsManager() && isEditable;
  const segments = [
    { value: 'jobs', label: vehicleDetailStrings.formatJobsTab(vehicle.jobs.filter(isJobCosted).length) },
    { value: 'details', label: vehicleDetailStrings.detailsTab },
  ] as const;

  return (
    <StackScreen
      refresh={refresh}
      title={<NumberPlate registration={vehicle.registration} size="large" />}
      trailing={
        canManage && (
          <IconButton
            icon="more"
            label={commonStrings.moreActions}
            onPress={() => openSheet(<VehicleMenuSheet vehicle={vehicle} />)}
          />
        )
      }
    >
      <VehicleHeading vehicle={vehicle} />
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
      <SegmentedControl segments={segments} value={tab} onChange={setTab} />
      {tab === 'jobs' && <VehicleJobsTab vehicle={vehicle} isEditable={isEditable} />}
      {tab === 'details' && <VehicleDetailsTab vehicle={vehicle} />}
    </StackScreen>
  );
}

export function VehicleDetailScreen() {
  return <VehicleGate>{(vehicle) => <VehicleDetail vehicle={vehicle} />}</VehicleGate>;
}
