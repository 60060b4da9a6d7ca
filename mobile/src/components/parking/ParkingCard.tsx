import { findCurrentParkingFix, type ParkingFix, type Vehicle } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useAdapters } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { parkingStrings } from '@/i18n/parking';
import { formatAccuracy } from '@/lib/parking/parkingText';
import { getParkingCoordinate } from '@/lib/parking/positionFix';
import { capitaliseFirst, joinDetails } from '@/lib/text';
import { formatTimeAgo } from '@/lib/time';
import { FindVehicleTouchable } from './FindVehicleTouchable';
import { VehicleMap } from './VehicleMap';

const OVERLAY_MAX_FONT_SCALE = 1.4;

function ParkingCaption({ fix, maxFontScale = MAX_FONT_SCALE }: { fix: ParkingFix; maxFontScale?: number }) {
  const now = useNow();
  return (
    <>
      <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={maxFontScale}>
        {fix.bayNote ?? parkingStrings.parked}
      </AppText>
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={maxFontScale}>
        {joinDetails(
          capitaliseFirst(formatTimeAgo(fix.recordedAt, now)),
          fix.accuracyM !== null && formatAccuracy(fix.accuracyM),
        )}
      </AppText>
    </>
  );
}

/** Where the vehicle is parked, as a card that opens Find vehicle. */
export function ParkingCard({ vehicle }: { vehicle: Vehicle }) {
  const theme = useTheme();
  const { SatelliteMap } = useAdapters();
  const fix = findCurrentParkingFix(vehicle);
  if (!fix || vehicle.status === 'archived') return null;
  const coordinate = getParkingCoordinate(fix);

  return (
    <FindVehicleTouchable vehicle={vehicle} fix={fix}>
      {coordinate && SatelliteMap ? (
        <VehicleMap key={fix.id} isStatic coordinate={coordinate} accuracyM={fix.accuracyM}>
          <Column gap="none" style={[styles.overlay, { backgroundColor: theme.background }]}>
            <ParkingCaption fix={fix} maxFontScale={OVERLAY_MAX_FONT_SCALE} />
          </Column>
        </VehicleMap>
      ) : (
        <Card>
          <Row gap="md">
            <Icon name="parking" size={26} tone="action" />
            <Column gap="none" isFlexible>
              <ParkingCaption fix={fix} />
            </Column>
            <Icon name="forward" size={18} tone="secondary" />
          </Row>
        </Card>
      )}
    </FindVehicleTouchable>
  );
}

const styles = StyleSheet.create({
  // The width stops short of the pin at the centre.
  overlay: {
    alignSelf: 'flex-start',
    maxWidth: '41%',
    margin: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
