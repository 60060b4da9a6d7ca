import { actions, isJobOpen, listProcessSteps, type Process, type Vehicle } from '@prepline/domain';
import { AddJobSheet } from '@/components/jobs/AddJobSheet';
import { ParkingCard } from '@/components/parking/ParkingCard';
import { AppText, Button, Card, Row } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { processStrings } from '@/i18n/vehicles';
import { openSheet } from '@/stores/sheetStore';
import { AdvisoryList } from './Advisories';
import { BudgetCard } from './BudgetCard';
import { KeyHolderCard } from './KeyHolder';
import { PlannedJobsCard } from './PlannedJobsCard';
import { VehicleJobList } from './VehicleJobList';

function openAddJob(vehicle: Vehicle, process: Process | undefined): void {
  openSheet(<AddJobSheet vehicleId={vehicle.id} processId={process?.id} />);
}

function IdleProcessCard({ vehicle, process }: { vehicle: Vehicle; process: Process }) {
  const submitAction = useSubmitAction();
  return (
    <Card>
      <AppText variant="bodyStrong">{processStrings.formatNoOpenJobs(process.name)}</AppText>
      <Row isWrapping>
        <Button
          isFlexible
          size="standard"
          variant="secondary"
          label={jobStrings.add}
          accessibilityLabel={`${jobStrings.add}: ${process.name}`}
          onPress={() => openAddJob(vehicle, process)}
        />
        <Button
          isFlexible
          size="standard"
          variant="secondary"
          label={processStrings.markDone}
          accessibilityLabel={`${processStrings.markDone}: ${process.name}`}
          onPress={() => submitAction(actions.markProcessDone(vehicle.id, process.id))}
        />
      </Row>
    </Card>
  );
}

export function VehicleJobsTab({ vehicle }: { vehicle: Vehicle }) {
  const isManager = useIsManager();
  const { canWrite, canManage } = useVehiclePermissions(vehicle);
  const activeProcesses = listProcessSteps(vehicle, useSettings())
    .filter(({ assignment }) => assignment.state === 'active')
    .map(({ process }) => process);
  const idleProcesses = activeProcesses.filter(
    ({ id }) => !vehicle.jobs.some((job) => job.processId === id && isJobOpen(job)),
  );

  return (
    <>
      {canManage &&
        idleProcesses.map((process) => <IdleProcessCard key={process.id} vehicle={vehicle} process={process} />)}
      {canWrite && <PlannedJobsCard vehicle={vehicle} />}
      <VehicleJobList vehicle={vehicle} onAddJob={() => openAddJob(vehicle, activeProcesses[0])} />
      <ParkingCard vehicle={vehicle} />
      {canWrite && <KeyHolderCard vehicle={vehicle} />}
      {isManager && <BudgetCard vehicle={vehicle} />}
      <AdvisoryList vehicle={vehicle} />
    </>
  );
}
