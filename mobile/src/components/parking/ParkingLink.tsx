import type { Vehicle } from '@prepline/domain';

export function ParkingLink(_props: { vehicle: Vehicle; isOnFill?: boolean }) {
  return null;
}
