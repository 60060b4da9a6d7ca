import type { Vehicle } from '@prepline/domain';

export function PrintRecordSheet(_props: { vehicle: Vehicle }) {
  return null;
}
