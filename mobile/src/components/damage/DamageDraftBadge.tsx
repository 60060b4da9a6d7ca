import type { Vehicle } from '@prepline/domain';

export function DamageDraftBadge(_props: { vehicle: Vehicle }) {
  return null;
}
