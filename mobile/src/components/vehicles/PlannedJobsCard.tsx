import { canChangeJobsIn, isJobOpen, isManager, type Vehicle } from '@prepline/domain';
import { BudgetForecast } from '@/components/jobs/BudgetForecast';
import { AppText, Card } from '@/components/ui';
import { useMember } from '@/hooks/useWorkspaceState';
import { plannedJobStrings } from '@/i18n/vehicles';
import { formatEstimateTotal } from '@/lib/jobs/jobText';
import { PlannedJobButtons } from './PlannedJobButtons';

/** Renders nothing when the member has no planned job to request. */
export function PlannedJobsCard({ vehicle }: { vehicle: Vehicle }) {
  const member = useMember();
  const jobs = vehicle.jobs.filter(
    (job) => job.state === 'planned' && isJobOpen(job) && canChangeJobsIn(member, job.processId),
  );
  if (jobs.length === 0) return null;
  return (
    <Card>
      <AppText variant="bodyStrong">{plannedJobStrings.formatSummary(jobs.length, formatEstimateTotal(jobs))}</AppText>
      {isManager(member) && vehicle.budgetPence !== null && <BudgetForecast vehicle={vehicle} selectedJobs={jobs} />}
      <PlannedJobButtons jobs={jobs} size="standard" />
    </Card>
  );
}
