import { actions, combineActions, isJobOpen, type Vehicle } from '@prepline/domain';
import { JobRow } from '@/components/jobs/JobRow';
import { navigateBack } from '@/components/shell/BackHeader';
import { Button, EmptyState, ListGroup, Row } from '@/components/ui';
import { VehicleScreenFrame } from '@/components/vehicles/VehicleScreenFrame';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { reviewStrings } from '@/i18n/damage';
import { vehicleDetailStrings } from '@/i18n/vehicles';
import { formatEstimateTotal } from '@/lib/jobs/jobText';
import { showToast } from '@/stores/showToast';

/** `isInert` is set at first, so that a double tap on "Create jobs" does not also request them. */
export function JobsCreatedScreen({
  vehicle,
  jobIds,
  isInert,
}: {
  vehicle: Vehicle;
  jobIds: readonly string[];
  isInert: boolean;
}) {
  const submitAction = useSubmitAction();
  const jobs = jobIds.flatMap((jobId) => vehicle.jobs.filter(({ id }) => id === jobId));
  const plannedJobs = jobs.filter((job) => job.state === 'planned' && isJobOpen(job));

  async function requestJobs(): Promise<void> {
    if (!(await submitAction(combineActions(...plannedJobs.map(actions.requestJob))))) return;
    showToast({ message: reviewStrings.formatJobsRequested(plannedJobs.length) });
    navigateBack();
  }

  const footer =
    plannedJobs.length === 0 ? (
      <Button label={commonStrings.done} onPress={navigateBack} />
    ) : (
      <Row isWrapping>
        <Button isFlexible variant="secondary" label={reviewStrings.notNow} isInert={isInert} onPress={navigateBack} />
        <Button
          isFlexible
          icon="send"
          label={vehicleDetailStrings.requestAll}
          isInert={isInert}
          onPress={requestJobs}
        />
      </Row>
    );

  return (
    <VehicleScreenFrame vehicle={vehicle} title={reviewStrings.createdTitle} footer={footer}>
      <EmptyState
        icon="success"
        tone="success"
        title={reviewStrings.formatJobsCreated(jobs.length)}
        message={reviewStrings.formatCreatedMessage(formatEstimateTotal(jobs))}
      />
      <ListGroup>
        {jobs.map((job) => (
          <JobRow key={job.id} vehicle={vehicle} job={job} />
        ))}
      </ListGroup>
    </VehicleScreenFrame>
  );
}
