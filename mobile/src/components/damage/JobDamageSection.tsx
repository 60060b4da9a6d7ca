import type { Job, Vehicle } from '@prepline/domain';
import { SectionHeader } from '@/components/ui';
import { damageStrings } from '@/i18n/damage';
import { findJobDamage } from '@/lib/damage/damageItems';
import { DamageEvidence } from './DamageEvidence';
import { DamageLocationCard } from './DamageLocationCard';

export function JobDamageSection({ vehicle, job }: { vehicle: Vehicle; job: Job }) {
  const item = findJobDamage(vehicle, job);
  if (!item) return null;
  return (
    <>
      <SectionHeader title={damageStrings.title} />
      <DamageEvidence vehicle={vehicle} item={item} />
      <DamageLocationCard vehicle={vehicle} item={item} />
    </>
  );
}
