import { isJobOpen, type Vehicle } from '@prepline/domain';
import { BudgetForecast } from '@/components/jobs/BudgetForecast';
import { JobRow } from '@/components/jobs/JobRow';
import { navigateBack } from '@/components/shell/BackHeader';
import { Button, EmptyState, ListGroup } from '@/components/ui';
import { PlannedJobButtons } from '@/components/vehicles/PlannedJobButtons';
import { VehicleScreenFrame } from '@/components/vehicles/VehicleScreenFrame';
import { commonStrings } from '@/i18n/common';
import { reviewStrings } from '@/i18n/damage';
import { formatEstimateTotal } from '@/lib/jobs/jobText';

/** `isInert` is set at first, so that a double tap on "Create jobs" does not also approve them. */
export function JobsCreatedScreen({
  vehicle,
  jobIds,
  isInert,
}: {
  vehicle: Vehicle;
  jobIds: readonly string[];
  isInert: boolean;
}) {
  const jobs = jobIds.flatMap((jobId) => vehicle.jobs.filter(({ id }) => id === jobId));
  const plannedJobs = jobs.filter((job) => job.state === 'planned' && isJobOpen(job));

  const footer =
    plannedJobs.length === 0 ? (
      <Button label={commonStrings.done} onPress={navigateBack} />
    ) : (
      <PlannedJobButtons jobs={plannedJobs} isInert={isInert} onSubmitted={navigateBack} />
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
      {plannedJobs.length > 0 && (
        <>
          <BudgetForecast vehicle={vehicle} selectedJobs={plannedJobs} />
          <Button variant="text" label={reviewStrings.notNow} onPress={navigateBack} />
        </>
      )}
    </VehicleScreenFrame>
  );
}
