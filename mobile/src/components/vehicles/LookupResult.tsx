import type { VehicleLookup } from '@prepline/domain';
import { AppText, Badge, Banner, Button, Card, Column, Divider, Row, Skeleton } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import type { LookupStatus } from '@/hooks/useVehicleLookup';
import { commonStrings } from '@/i18n/common';
import { checkInStrings } from '@/i18n/vehicles';
import { joinDetails } from '@/lib/text';
import { listHistoryBadges, listTestBadges } from '@/lib/vehicleBadges';
import type { VehicleFormValues } from '@/lib/vehicleForm';
import { formatVehicleName } from '@/lib/vehicleText';
import { VehicleThumbnail } from './VehicleThumbnail';

const STATUS_BANNERS = {
  idle: { icon: 'search', message: checkInStrings.prompt, detail: checkInStrings.promptDetail },
  not_found: { tone: 'warning', message: checkInStrings.notFound, detail: checkInStrings.notFoundDetail },
  not_configured: { message: checkInStrings.notConfigured, detail: checkInStrings.notConfiguredDetail },
  unavailable: { icon: 'offline', message: checkInStrings.unavailable, detail: checkInStrings.unavailableDetail },
} as const;

export function LookupResult({
  status,
  lookup,
  values,
  onEdit,
}: {
  status: LookupStatus;
  lookup: VehicleLookup | undefined;
  values: VehicleFormValues;
  onEdit?: () => void;
}) {
  const badges = [...listTestBadges(values, useToday()), ...(lookup ? listHistoryBadges(lookup) : [])];
  if (status === 'loading') return <Skeleton cardCount={1} />;
  if (status !== 'found') {
    return (
      <>
        <Banner {...STATUS_BANNERS[status]} />
        {onEdit && status !== 'idle' && (
          <Button
            label={checkInStrings.enterDetails}
            icon="edit"
            variant="secondary"
            size="standard"
            onPress={onEdit}
          />
        )}
      </>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <VehicleThumbnail colour={values.colour} />
        <Column gap="none" isFlexible>
          <AppText variant="subheading">{formatVehicleName(values)}</AppText>
          <AppText variant="caption" tone="secondary">
            {joinDetails(values.colour, values.fuelType)}
          </AppText>
        </Column>
        {onEdit && <Button label={commonStrings.edit} variant="text" onPress={onEdit} />}
      </Row>
      <Divider />
      <Row gap="xs" isWrapping>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </Card>
  );
}
