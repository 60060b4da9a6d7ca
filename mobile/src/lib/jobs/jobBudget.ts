import { forecastBudget, isJobCommitted, type Job, type Vehicle } from '@prepline/domain';
import { approvalStrings } from '@/i18n/jobs';
import { formatTotal } from './jobText';
import { formatPence } from '@/lib/money';
import { joinDetails } from '@/lib/text';

interface BudgetDescription {
  committed: string;
  projection: string;
  isOverBudget: boolean;
  /** The projected share of the budget; null without a budget. */
  fraction: number | null;
}

function formatCostTotal(totalPence: number, jobs: readonly Job[]): string {
  const unpricedCount = jobs.filter((job) => job.isPriceMissing && job.actualPence === null).length;
  return formatTotal({ totalPence, unpricedCount });
}

/** Null when the vehicle has neither a budget nor approved work to add the selection to. */
export function describeBudget(vehicle: Vehicle, selectedJobs: readonly Job[]): BudgetDescription | null {
  const { budgetPence } = vehicle;
  const committedJobs = vehicle.jobs.filter(isJobCommitted);
  if (budgetPence === null && committedJobs.length === 0) return null;

  const { committedPence, projectedPence, overBudgetPence } = forecastBudget(vehicle, selectedJobs);
  const committedTotal = formatCostTotal(committedPence, committedJobs);
  const projection =
    selectedJobs.length > 0
      ? approvalStrings.formatProjection(formatCostTotal(projectedPence, [...committedJobs, ...selectedJobs]))
      : '';
  if (budgetPence === null)
    return {
      committed: approvalStrings.formatAlreadyApproved(committedTotal),
      projection,
      isOverBudget: false,
      fraction: null,
    };

  const isOverBudget = overBudgetPence > 0;
  const balance = isOverBudget
    ? approvalStrings.formatOverBudget(formatPence(overBudgetPence))
    : approvalStrings.formatBudgetLeft(formatPence(budgetPence - projectedPence));
  return {
    committed: approvalStrings.formatBudgetUse(committedTotal, formatPence(budgetPence)),
    projection: joinDetails(projection, balance),
    isOverBudget,
    fraction: budgetPence === 0 ? 1 : projectedPence / budgetPence,
  };
}
