import { findCurrentParkingFix, type Vehicle } from '@prepline/domain';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { parkingStrings } from '@/i18n/parking';
import { FindVehicleTouchable } from './FindVehicleTouchable';

interface ParkingLinkProps {
  vehicle: Vehicle;
  isOnFill?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The vehicle's bay, as a compact button that opens Find vehicle. */
export function ParkingLink({ vehicle, isOnFill, style }: ParkingLinkProps) {
  const fix = findCurrentParkingFix(vehicle);
  if (!fix || vehicle.status === 'archived') return null;
  return (
    <FindVehicleTouchable vehicle={vehicle} fix={fix} style={[styles.link, style]}>
      <Icon name="parking" size={16} tone={isOnFill ? 'onFill' : 'action'} />
      <AppText variant="captionStrong" tone={isOnFill ? 'onFill' : 'secondary'} numberOfLines={1}>
        {fix.bayNote ?? parkingStrings.parked}
      </AppText>
    </FindVehicleTouchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    minHeight: TARGET_SIZE.standard,
    minWidth: TARGET_SIZE.standard,
    maxWidth: 180,
  },
});
