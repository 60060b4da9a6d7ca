import { ListRow } from '@/components/ui';
import { useWorkspace, useWorkspaceState } from '@/hooks/useWorkspaceState';
import { syncStrings } from '@/i18n/sync';
import { describeOperations } from '@/lib/sync/describeOperations';
import type { UnsentAction } from '@/lib/sync/groupByAction';
import { joinDetails } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { formatRegistration } from '@/lib/vehicles/vehicleText';

const MAX_LISTED_REGISTRATIONS = 2;

function describeVehicles(registrations: ReadonlySet<string>): string {
  if (registrations.size > MAX_LISTED_REGISTRATIONS) return syncStrings.formatVehicleCount(registrations.size);
  return [...registrations].map(formatRegistration).join(', ');
}

export function UnsentActionRow({ action }: { action: UnsentAction }) {
  const { timeZone } = useWorkspace();
  const title = useWorkspaceState((state) => describeOperations(action.operations, state));
  const subtitle = joinDetails(describeVehicles(action.registrations), formatDateTime(action.createdAt, timeZone));
  return <ListRow icon="waiting" title={title} subtitle={subtitle} />;
}
