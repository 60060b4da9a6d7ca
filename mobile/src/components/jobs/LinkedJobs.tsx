import type { Job } from '@prepline/domain';
import { ListGroup } from '@/components/ui';
import { reworkStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { JobRow } from './JobRow';

/** The job that this one repeats, and its own rework or retest jobs. */
export function LinkedJobs({ vehicle, job }: VehicleJob) {
  const renderJob = (linkedJob: Job) => <JobRow key={linkedJob.id} vehicle={vehicle} job={linkedJob} />;
  return (
    <>
      <ListGroup title={reworkStrings.sourceJob}>
        {vehicle.jobs.filter(({ id }) => id === job.sourceJobId).map(renderJob)}
      </ListGroup>
      <ListGroup title={reworkStrings.repeatJobs}>
        {vehicle.jobs.filter(({ sourceJobId }) => sourceJobId === job.id).map(renderJob)}
      </ListGroup>
    </>
  );
}
