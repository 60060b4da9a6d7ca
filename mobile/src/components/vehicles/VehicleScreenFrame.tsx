import type { Vehicle } from '@prepline/domain';
import { StackScreen } from '@/components/shell/StackScreen';
import type { ScreenProps } from '@/components/ui';
import { NumberPlate } from './NumberPlate';

/** A stack screen with the vehicle's number plate in its header. */
export function VehicleScreenFrame({ vehicle, ...props }: ScreenProps & { vehicle: Vehicle; title: string }) {
  return <StackScreen {...props} trailing={<NumberPlate registration={vehicle.registration} size="small" />} />;
}
