import { findOpenHold, type Vehicle } from '@prepline/domain';
import { Badge } from '@/components/ui';
import { holdStrings } from '@/i18n/holds';
import { joinDetails } from '@/lib/text';

export function HoldBadge({ vehicle }: { vehicle: Vehicle }) {
  const hold = findOpenHold(vehicle);
  if (!hold) return null;
  return <Badge tone="warning" icon="hold" label={joinDetails(holdStrings.onHold, holdStrings.reasons[hold.reason])} />;
}
