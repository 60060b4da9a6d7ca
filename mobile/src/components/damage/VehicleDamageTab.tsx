import type { Vehicle } from '@prepline/domain';

export function VehicleDamageTab(_props: { vehicle: Vehicle }) {
  return null;
}
