import type { Vehicle } from '@prepline/domain';
import { StackScreen } from '@/components/shell/StackScreen';
import type { ScreenProps } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';

export function DamageScreenFrame({ vehicle, ...props }: ScreenProps & { vehicle: Vehicle; title: string }) {
  return <StackScreen {...props} trailing={<NumberPlate registration={vehicle.registration} size="small" />} />;
}
