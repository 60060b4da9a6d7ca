import type { Job, Vehicle } from '@prepline/domain';

export function JobDamageThumbnail(_props: { vehicle: Vehicle; job: Job }) {
  return null;
}
