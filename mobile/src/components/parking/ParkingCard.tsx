import type { Vehicle } from '@prepline/domain';

export function ParkingCard(_props: { vehicle: Vehicle }) {
  return null;
}
