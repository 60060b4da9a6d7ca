import {
  countCalendarDays,
  getCalendarDate,
  getDueDate,
  getPrepDayNumber,
  isVehicleUnfinished,
  sumWorkedMs,
  type Vehicle,
} from '@prepline/domain';
import { Row, StatTile } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { vehicleDetailStrings, vehicleStrings } from '@/i18n/vehicles';
import { formatPence } from '@/lib/money';
import { formatDate, formatDuration } from '@/lib/time';
import { sumVehicleCosts } from '@/lib/vehicles/vehicleJobs';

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
        label={unpricedCount > 0 ? `${costLabel}\n${vehicleDetailStrings.formatUnpriced(unpricedCount)}` : costLabel}
      />
      <StatTile value={formatDuration(sumWorkedMs(vehicle.timeEntries, now))} label={vehicleDetailStrings.worked} />
    </Row>
  );
}
