import type { VehicleFields } from '@prepline/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';
import { formatVehicleDescription, getNamePlaceholder } from '@/lib/vehicles/vehicleText';
import { NumberPlate } from './NumberPlate';
import { VehicleThumbnail } from './VehicleThumbnail';

/** In a narrower window, the thumbnail would push the badge below the number plate. */
const MIN_THUMBNAIL_WINDOW_WIDTH = 375;

interface VehicleIdentityProps {
  vehicle: Pick<VehicleFields, 'registration' | 'year' | 'make' | 'model' | 'colour'> & { lookupPending?: boolean };
  badge?: ReactNode;
}

/** The top of a list card: thumbnail, number plate and description. */
export function VehicleIdentity({ vehicle, badge }: VehicleIdentityProps) {
  const hasThumbnail = useWindowDimensions().width >= MIN_THUMBNAIL_WINDOW_WIDTH;
  // No-break spaces keep the colour from wrapping on its own.
  const description = formatVehicleDescription(vehicle).replace(' · ', '\u00a0·\u00a0');
  return (
    <Row gap="md">
      {hasThumbnail && <VehicleThumbnail colour={vehicle.colour} />}
      <Column gap="xs" isFlexible>
        <Row gap="xs" justify="space-between" isWrapping>
          <NumberPlate registration={vehicle.registration} />
          {badge}
        </Row>
        <AppText variant="bodyStrong" tone={description ? 'primary' : 'secondary'} numberOfLines={2}>
          {description || getNamePlaceholder(vehicle.lookupPending)}
        </AppText>
      </Column>
    </Row>
  );
}
