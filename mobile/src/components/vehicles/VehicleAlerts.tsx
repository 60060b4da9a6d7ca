import type { Vehicle } from '@prepline/domain';
import { DamageDraftBanner } from '@/components/damage/DamageDraftBanner';
import { Badge, Banner, Row } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { archiveStrings } from '@/i18n/archive';
import { formatTimestampDate } from '@/lib/time';
import { listWarningBadges } from '@/lib/vehicleBadges';
import { HoldCard } from './HoldCard';
import { KeyHolderBadge } from './KeyHolder';
import { RecallBanner } from './RecallBanner';

/** What needs attention on a vehicle, shown above its tabs. */
export function VehicleAlerts({ vehicle }: { vehicle: Vehicle }) {
  const { timeZone } = useWorkspace();
  const warnings = listWarningBadges(vehicle, useToday());

  if (vehicle.archivedAt !== null) {
    const message = archiveStrings.formatArchivedOn(formatTimestampDate(vehicle.archivedAt, timeZone));
    return <Banner icon="archive" message={message} detail={archiveStrings.readOnly} />;
  }
  return (
    <>
      {(warnings.length > 0 || vehicle.keyHolderUid !== null) && (
        <Row gap="xs" isWrapping>
          <KeyHolderBadge vehicle={vehicle} />
          {warnings.map((warning) => (
            <Badge key={warning.label} {...warning} />
          ))}
        </Row>
      )}
      <RecallBanner vehicle={vehicle} />
      <HoldCard vehicle={vehicle} />
      <DamageDraftBanner vehicle={vehicle} />
    </>
  );
}
