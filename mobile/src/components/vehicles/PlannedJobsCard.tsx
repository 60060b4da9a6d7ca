import { canChangeJobsIn, isApprovalRequired, isJobOpen, isManager, type Vehicle } from '@prepline/domain';
import { BudgetForecast } from '@/components/jobs/BudgetForecast';
import { AppText, Card } from '@/components/ui';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { plannedJobStrings } from '@/i18n/vehicles';
import { formatEstimateTotal } from '@/lib/jobs/jobText';
import { PlannedJobButtons } from './PlannedJobButtons';

/** Renders nothing when the member has no planned job to request. */
export function PlannedJobsCard({ vehicle }: { vehicle: Vehicle }) {
  const member = useMember();
  const settings = useSettings();
  const jobs = vehicle.jobs.filter(
    (job) => job.state === 'planned' && isJobOpen(job) && canChangeJobsIn(member, job.processId),
  );
  if (jobs.length === 0) return null;
  const needsApproval = jobs.some((job) => isApprovalRequired(settings, job.processId));
  return (
    <Card>
      <AppText variant="bodyStrong">{plannedJobStrings.formatSummary(jobs.length, formatEstimateTotal(jobs))}</AppText>
      {!needsApproval && <AppText tone="secondary">{plannedJobStrings.noApprovalNeeded}</AppText>}
      {isManager(member) && vehicle.budgetPence !== null && <BudgetForecast vehicle={vehicle} selectedJobs={jobs} />}
      <PlannedJobButtons jobs={jobs} size="standard" />
    </Card>
  );
}
