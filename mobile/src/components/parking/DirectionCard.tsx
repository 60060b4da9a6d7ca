import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, Column, Icon, Row } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useArrivalAnnouncement } from '@/hooks/parking/useArrivalAnnouncement';
import { useHeading } from '@/hooks/parking/useHeading';
import { useTheme } from '@/hooks/useTheme';
import { findStrings, locationStrings } from '@/i18n/parking';
import { calculateBearing, calculateDistanceM, type Coordinate } from '@/lib/parking/geodesy';
import { describeDirection, formatAccuracy, formatDistance, isWalkingDistance } from '@/lib/parking/parkingText';
import { hasArrived, isAccuracyPoor, type PositionFix } from '@/lib/parking/positionFix';
import { DirectionArrow } from './DirectionArrow';

function Arrival() {
  const theme = useTheme();
  return (
    <Row gap="lg" accessible>
      <View style={[styles.dial, { backgroundColor: theme.successFill }]}>
        <Icon name="check" size={56} tone="onFill" />
      </View>
      <Column gap="none" isFlexible>
        <AppText variant="heading">{findStrings.arrivedTitle}</AppText>
        <AppText tone="secondary">{findStrings.arrivedMessage}</AppText>
      </Column>
    </Row>
  );
}

function Direction({ distanceM, bearing }: { distanceM: number; bearing: number }) {
  const theme = useTheme();
  const heading = useHeading();
  return (
    <Row gap="lg" accessible>
      <View style={[styles.dial, { backgroundColor: theme.actionFill }]}>
        {heading === null && (
          <AppText variant="micro" tone="onFill" aria-hidden style={styles.north}>
            {findStrings.north}
          </AppText>
        )}
        <DirectionArrow degrees={bearing - (heading ?? 0)} />
      </View>
      <Column gap="none" isFlexible>
        <AppText variant={isWalkingDistance(distanceM) ? 'display' : 'title'}>{formatDistance(distanceM)}</AppText>
        <AppText variant="bodyStrong">{describeDirection(bearing, heading)}</AppText>
      </Column>
    </Row>
  );
}

export function DirectionCard({ fix, destination }: { fix: PositionFix; destination: Coordinate }) {
  const isAtVehicle = hasArrived(fix, destination);
  useArrivalAnnouncement(isAtVehicle);
  return (
    <Card>
      {isAtVehicle ? (
        <Arrival />
      ) : (
        <Direction distanceM={calculateDistanceM(fix, destination)} bearing={calculateBearing(fix, destination)} />
      )}
      {isAccuracyPoor(fix.accuracyM) && (
        <Banner tone="warning" message={locationStrings.formatWeakSignal(formatAccuracy(fix.accuracyM))} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dial: { width: 96, height: 96, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  north: { position: 'absolute', top: 3 },
});
