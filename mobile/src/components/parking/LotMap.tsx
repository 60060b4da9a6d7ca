import type { Vehicle } from '@prepline/domain';

export function LotMap(_props: { vehicles: readonly Vehicle[] }) {
  return null;
}
