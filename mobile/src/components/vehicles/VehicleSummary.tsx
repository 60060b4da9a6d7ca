import {
  countCalendarDays,
  getCalendarDate,
  getDueDate,
  getPrepDayNumber,
  isVehicleUnfinished,
  sumWorkedMs,
  type Vehicle,
} from '@prepline/domain';
import { AppText, Column, Row, StatTile } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { vehicleDetailStrings, vehicleFieldStrings, vehicleStrings } from '@/i18n/vehicles';
import { formatPence } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatDate, formatDuration } from '@/lib/time';
import { sumVehicleCosts } from '@/lib/vehicles/vehicleJobs';
import { formatRecordText, formatVehicleName, getNamePlaceholder } from '@/lib/vehicles/vehicleText';
import { PriorityBadge } from './PriorityBadge';

export function VehicleHeading({ vehicle }: { vehicle: Vehicle }) {
  const { colour, fuelType, stockNo, keyTag, lookupPending } = vehicle;
  const details = joinDetails(
    formatRecordText(colour),
    formatRecordText(fuelType),
    stockNo,
    keyTag && vehicleFieldStrings.formatKeyTag(keyTag),
  );
  return (
    <Column gap="none">
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="heading" role="heading" numberOfLines={3}>
          {formatVehicleName(vehicle) || getNamePlaceholder(lookupPending)}
        </AppText>
        <PriorityBadge vehicle={vehicle} />
      </Row>
      {details ? (
        <AppText variant="caption" tone="secondary">
          {details}
        </AppText>
      ) : null}
    </Column>
  );
}

function DayTile({ vehicle }: { vehicle: Vehicle }) {
  const workspace = useWorkspace();
  const today = useToday();
  const endedAt = isVehicleUnfinished(vehicle) ? null : (vehicle.completedAt ?? vehicle.archivedAt);
  const dueDate = getDueDate(vehicle, workspace);
  // Without a sale or an agreed date, the priority badge already counts the days.
  if (!endedAt && !vehicle.isSold && vehicle.dueDate === null)
    return <StatTile value={formatDate(dueDate, 'd MMM')} label={vehicleDetailStrings.due} />;

  const dayNumber = getPrepDayNumber(
    vehicle,
    workspace,
    endedAt ? getCalendarDate(endedAt, workspace.timeZone) : today,
  );
  const targetDays = Math.max(1, dayNumber + countCalendarDays(today, dueDate));
  const endLabel = vehicleStrings.statuses[vehicle.completedAt ? 'ready' : 'archived'];
  return (
    <StatTile
      value={vehicleStrings.formatDay(dayNumber)}
      label={endedAt ? endLabel : vehicleStrings.formatTarget(targetDays)}
    />
  );
}

export function VehicleStats({ vehicle }: { vehicle: Vehicle }) {
  const now = useNow();
  const { totalPence, unpricedCount, hasActualCost } = sumVehicleCosts(vehicle);
  const costLabel = hasActualCost ? vehicleDetailStrings.cost : vehicleDetailStrings.estimate;
  return (
    <Row align="stretch" isWrapping>
      <DayTile vehicle={vehicle} />
      <StatTile
        value={formatPence(totalPence)}
        label={unpricedCount > 0 ? `${costLabel}\n${jobStrings.formatUnpriced(unpricedCount)}` : costLabel}
      />
      <StatTile value={formatDuration(sumWorkedMs(vehicle.timeEntries, now))} label={vehicleDetailStrings.worked} />
    </Row>
  );
}
