import type { Job, Vehicle } from '@prepline/domain';
import { AppText, Column, ProgressBar } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { approvalStrings } from '@/i18n/jobs';
import { describeBudget } from '@/lib/jobs/jobBudget';

export function BudgetForecast({ vehicle, selectedJobs }: { vehicle: Vehicle; selectedJobs: readonly Job[] }) {
  const theme = useTheme();
  const description = describeBudget(vehicle, selectedJobs);
  if (!description) return null;
  const { committed, projection, isOverBudget, fraction } = description;

  return (
    <Column gap="xs">
      <AppText variant="caption" tone="secondary">
        {committed}
      </AppText>
      {fraction !== null && (
        <ProgressBar
          label={approvalStrings.budget}
          fraction={fraction}
          colour={isOverBudget ? theme.dangerFill : theme.actionFill}
        />
      )}
      {projection ? (
        <AppText variant="captionStrong" tone={isOverBudget ? 'danger' : 'secondary'}>
          {projection}
        </AppText>
      ) : null}
    </Column>
  );
}
