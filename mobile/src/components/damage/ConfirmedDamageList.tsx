import { isJobOpen, type DamageItem, type Vehicle } from '@prepline/domain';
import { JobStateBadge } from '@/components/jobs/JobStateBadge';
import { getDamageFields } from '@/lib/damage/damageFields';
import { findDamageJob, listConfirmedDamage } from '@/lib/damage/damageItems';
import { CarDiagram } from './CarDiagram';
import { DamageItemCard } from './DamageItemCard';
import { DamageThumbnail } from './DamageThumbnail';

interface ConfirmedDamageListProps {
  vehicle: Vehicle;
  onPressItem: (item: DamageItem) => void;
}

/** The diagram and its numbered items, each with the current price and process of its job. */
export function ConfirmedDamageList({ vehicle, onPressItem }: ConfirmedDamageListProps) {
  const rows = listConfirmedDamage(vehicle).flatMap((item, index) => {
    const fields = getDamageFields(item);
    const job = findDamageJob(vehicle, item);
    return fields && job ? [{ item, itemNumber: index + 1, fields, job }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <>
      <CarDiagram markers={rows.map(({ fields, itemNumber }) => ({ ...fields, itemNumber }))} />
      {rows.map(({ item, itemNumber, fields, job }) => (
        <DamageItemCard
          key={item.id}
          itemNumber={itemNumber}
          fields={fields}
          quote={job}
          jobBadge={!isJobOpen(job) && <JobStateBadge vehicle={vehicle} job={job} />}
          trailing={<DamageThumbnail vehicle={vehicle} item={item} />}
          onPress={() => onPressItem(item)}
        />
      ))}
    </>
  );
}
