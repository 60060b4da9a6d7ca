import type { ParkingFix, Vehicle } from '@prepline/domain';
import { AppText, Banner, Column, Row, StatTile } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { findStrings } from '@/i18n/parking';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import { formatAccuracy } from '@/lib/parking/parkingText';
import { isAccuracyPoor } from '@/lib/parking/positionFix';
import { getMemberName, getSiteName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatTimeAgo } from '@/lib/time';
import { formatMakeAndModel, formatRecordText } from '@/lib/vehicles/vehicleText';

/** What helps on arrival: the bay, the keys, what the vehicle looks like and who left it. */
export function ParkingDetails({ vehicle, fix }: { vehicle: Vehicle; fix: ParkingFix | undefined }) {
  const settings = useSettings();
  const now = useNow();
  const accuracyM = fix?.accuracyM ?? null;
  const appearance = `${formatRecordText(vehicle.colour)} ${formatMakeAndModel(vehicle)}`.trim();

  return (
    <>
      {accuracyM !== null && isAccuracyPoor(accuracyM) && (
        <Banner tone="warning" message={findStrings.formatRoughPosition(formatAccuracy(accuracyM))} />
      )}
      <Row align="stretch" isWrapping>
        {fix?.bayNote ? <StatTile value={fix.bayNote} label={findStrings.bay} /> : null}
        {vehicle.keyTag !== null && <StatTile value={vehicle.keyTag} label={vehicleFieldStrings.keyTag} />}
        {vehicle.keyHolderUid !== null && (
          <StatTile value={getMemberName(settings, vehicle.keyHolderUid)} label={findStrings.keyHolder} />
        )}
      </Row>
      <Column gap="none">
        <AppText variant="captionStrong" tone="secondary" isCentred>
          {joinDetails(appearance, getSiteName(settings, vehicle.siteId))}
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
