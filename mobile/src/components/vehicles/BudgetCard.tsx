import { sumCommittedPence, type Vehicle } from '@prepline/domain';
import { AppText, Badge, Card, Column, ProgressBar, Row } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { vehicleBudgetStrings as strings } from '@/i18n/vehicles';
import { formatPence } from '@/lib/money';
import { openSheet } from '@/stores/sheetStore';
import { BudgetSheet } from './BudgetSheet';

export function BudgetCard({ vehicle }: { vehicle: Vehicle }) {
  const theme = useTheme();
  const { canManage } = useVehiclePermissions(vehicle);
  const { budgetPence } = vehicle;
  if (budgetPence === null) return null;
  const committedPence = sumCommittedPence(vehicle);
  const isExceeded = committedPence > budgetPence;
  const difference = formatPence(Math.abs(budgetPence - committedPence));

  return (
    <Card onPress={canManage ? () => openSheet(<BudgetSheet vehicle={vehicle} />) : undefined}>
      <Column gap="sm">
        <Row justify="space-between" isWrapping>
          <AppText variant="bodyStrong">{strings.title}</AppText>
          {isExceeded ? (
            <Badge tone="danger" icon="warning" label={strings.formatExcess(difference)} />
          ) : (
            <Badge label={strings.formatRemaining(difference)} />
          )}
        </Row>
        <ProgressBar
          label={strings.title}
          fraction={committedPence / Math.max(1, budgetPence)}
          colour={isExceeded ? theme.dangerFill : undefined}
        />
        <AppText variant="caption" tone="secondary">
          {strings.formatSpend(formatPence(committedPence), formatPence(budgetPence))}
        </AppText>
      </Column>
    </Card>
  );
}
