import type { Vehicle } from '@prepline/domain';

export function DamageDraftBanner(_props: { vehicle: Vehicle }) {
  return null;
}
