import type { Job, Vehicle } from '@prepline/domain';

export function JobDamageSection(_props: { vehicle: Vehicle; job: Job }) {
  return null;
}
