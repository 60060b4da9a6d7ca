import type { VehicleLookup } from '@prepline/domain';
import { AppText, Badge, Banner, Button, Card, Column, Divider, Row, Skeleton } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import type { LookupStatus } from '@/hooks/vehicles/useVehicleLookup';
import { commonStrings } from '@/i18n/common';
import { checkInStrings, lookupStrings } from '@/i18n/vehicles';
import { joinDetails } from '@/lib/text';
import { listHistoryBadges, listTestBadges } from '@/lib/vehicles/vehicleBadges';
import type { VehicleFormValues } from '@/lib/vehicles/vehicleForm';
import { formatVehicleName } from '@/lib/vehicles/vehicleText';
import { VehicleThumbnail } from './VehicleThumbnail';

const STATUS_BANNERS = {
  idle: { icon: 'search', message: lookupStrings.prompt, detail: lookupStrings.promptDetail },
  not_found: { tone: 'warning', message: lookupStrings.failures.not_found, detail: lookupStrings.notFoundDetail },
  not_configured: { message: lookupStrings.failures.not_configured, detail: lookupStrings.notConfiguredDetail },
  unavailable: {
    icon: 'offline',
    message: lookupStrings.failures.unavailable,
    detail: lookupStrings.unavailableDetail,
  },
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
