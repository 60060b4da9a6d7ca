import type { ParkingFix, Vehicle } from '@prepline/domain';
import { AppText, Banner, Column, Row, StatTile } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { findStrings } from '@/i18n/parking';
import { keyStrings, vehicleFieldStrings } from '@/i18n/vehicles';
import { formatAccuracy, formatVehicleAppearance } from '@/lib/parking/parkingText';
import { isAccuracyPoor } from '@/lib/parking/positionFix';
import { getMemberName, getSiteName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatTimeAgo } from '@/lib/time';

const MAX_TILE_TEXT_LENGTH = 20;

/** What helps on arrival: the bay, the keys, what the vehicle looks like and who left it. */
export function ParkingDetails({ vehicle, fix }: { vehicle: Vehicle; fix: ParkingFix | undefined }) {
  const settings = useSettings();
  const { uid } = useMember();
  const now = useNow();
  const accuracyM = fix?.accuracyM ?? null;
  const bayNote = fix?.bayNote ?? null;
  const hasBayTile = bayNote !== null && bayNote.length <= MAX_TILE_TEXT_LENGTH;
  const { keyTag, keyHolderUid } = vehicle;

  return (
    <>
      {accuracyM !== null && isAccuracyPoor(accuracyM) && (
        <Banner tone="warning" message={findStrings.formatRoughPosition(formatAccuracy(accuracyM))} />
      )}
      {bayNote && !hasBayTile && <Banner tone="action" icon="parking" message={bayNote} />}
      {(hasBayTile || keyTag !== null) && (
        <Row align="stretch" isWrapping>
          {hasBayTile && <StatTile value={bayNote} label={findStrings.bay} />}
          {keyTag !== null && <StatTile value={keyTag} label={vehicleFieldStrings.keyTag} />}
        </Row>
      )}
      {keyHolderUid !== null && (
        <Banner
          icon="key"
          message={
            keyHolderUid === uid
              ? keyStrings.heldByMember
              : keyStrings.formatHolder(getMemberName(settings, keyHolderUid))
          }
        />
      )}
      <Column gap="none">
        <AppText variant="captionStrong" tone="secondary" isCentred>
          {joinDetails(formatVehicleAppearance(vehicle), getSiteName(settings, vehicle.siteId))}
        </AppText>
        {fix && (
          <AppText variant="caption" tone="secondary" isCentred>
            {joinDetails(
              findStrings.formatParkedBy(formatTimeAgo(fix.recordedAt, now), getMemberName(settings, fix.recordedBy)),
              accuracyM !== null && formatAccuracy(accuracyM),
            )}
          </AppText>
        )}
      </Column>
    </>
  );
}
