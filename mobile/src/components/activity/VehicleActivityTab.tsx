import type { Vehicle } from '@prepline/domain';

export function VehicleActivityTab(_props: { vehicle: Vehicle }) {
  return null;
}
