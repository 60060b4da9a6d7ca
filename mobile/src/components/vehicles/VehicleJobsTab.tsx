import { actions, isJobOpen, listProcessSteps, type Vehicle } from '@prepline/domain';
import { AddJobSheet } from '@/components/jobs/AddJobSheet';
import { JobRow } from '@/components/jobs/JobRow';
import { AppText, Button, Card, ListGroup, Row } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { processStrings } from '@/i18n/vehicles';
import { sortVehicleJobs } from '@/lib/jobLists';
import { openSheet } from '@/stores/sheetStore';

export function VehicleJobsTab({ vehicle, isEditable }: { vehicle: Vehicle; isEditable: boolean }) {
  const settings = useSettings();
  const isManager = useIsManager();
  const submitAction = useSubmitAction();
  const activeProcesses = listProcessSteps(vehicle, settings)
    .filter(({ assignment }) => assignment.state === 'active')
    .map(({ process }) => process);
  const idleProcesses = activeProcesses.filter(
    ({ id }) => !vehicle.jobs.some((job) => job.processId === id && isJobOpen(job)),
  );
  const openAddJob = (processId?: string) => openSheet(<AddJobSheet vehicleId={vehicle.id} processId={processId} />);

  return (
    <>
      {isEditable &&
        isManager &&
        idleProcesses.map((process) => (
          <Card key={process.id}>
            <AppText variant="bodyStrong">{processStrings.formatNoOpenJobs(process.name)}</AppText>
            <Row isWrapping>
              <Button
                isFlexible
                size="standard"
                variant="secondary"
                label={jobStrings.add}
                accessibilityLabel={`${jobStrings.add}: ${process.name}`}
                onPress={() => openAddJob(process.id)}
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
        ))}
      <ListGroup>
        {sortVehicleJobs(vehicle.jobs, settings).map((job) => (
          <JobRow key={job.id} vehicle={vehicle} job={job} />
        ))}
      </ListGroup>
      {isEditable && (
        <Button
          size="standard"
          variant="secondary"
          icon="add"
          label={jobStrings.add}
          onPress={() => openAddJob(activeProcesses[0]?.id)}
        />
      )}
    </>
  );
}
