import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Row, Touchable } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useNow, useToday } from '@/hooks/useNow';
import { holdStrings } from '@/i18n/holds';
import { boardStrings } from '@/i18n/jobs';
import type { HeldVehicle } from '@/lib/jobs/jobBoard';
import { joinDetails } from '@/lib/text';
import { formatAge } from '@/lib/time';
import { describeChaseDate } from '@/lib/vehicles/vehicleDates';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';

export function HeldVehicleRow({ vehicle, hold: { reason, note, chaseDate, startedAt } }: HeldVehicle) {
  const now = useNow();
  const today = useToday();
  return (
    <Touchable onPress={() => router.navigate(`/vehicles/${vehicle.id}`)} style={styles.row}>
      <Row justify="space-between" isWrapping>
        <NumberPlate registration={vehicle.registration} size="small" />
        {chaseDate && <Badge {...describeChaseDate(chaseDate, today)} />}
      </Row>
      <AppText variant="caption" tone="secondary" numberOfLines={2}>
        <AppText variant="captionStrong">{holdStrings.reasons[reason]}</AppText>
        {note && ` · ${note}`}
      </AppText>
      <AppText variant="caption" tone="secondary" numberOfLines={2}>
        {joinDetails(boardStrings.formatTimeOnHold(formatAge(startedAt, now)), formatMakeAndModel(vehicle))}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.xs, minHeight: TARGET_SIZE.standard } });
