import type { Job, Vehicle } from '@prepline/domain';
import { findJobDamage } from '@/lib/damage/damageItems';
import { DamageThumbnail } from './DamageThumbnail';

export function JobDamageThumbnail({ vehicle, job }: { vehicle: Vehicle; job: Job }) {
  const item = findJobDamage(vehicle, job);
  return item ? <DamageThumbnail vehicle={vehicle} item={item} /> : null;
}
