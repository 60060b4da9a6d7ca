import { Badge } from '@/components/ui';
import { clockStrings } from '@/i18n/clock';

export function FlaggedBadge() {
  return <Badge tone="warning" icon="flag" label={clockStrings.flagged} />;
}
