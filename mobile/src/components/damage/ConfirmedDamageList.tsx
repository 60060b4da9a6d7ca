import { isJobOpen, type DamageItem, type Vehicle } from '@prepline/domain';
import { JobStateBadge } from '@/components/jobs/JobStateBadge';
import { getDamageFields } from '@/lib/damage/damageFields';
import { findDamageJob } from '@/lib/damage/damageItems';
import { CarDiagram } from './CarDiagram';
import { DamageItemCard } from './DamageItemCard';
import { DamageThumbnail } from './DamageThumbnail';

interface ConfirmedDamageListProps {
  vehicle: Vehicle;
  items: readonly DamageItem[];
  onPressItem: (item: DamageItem) => void;
}

/** The diagram and its numbered items, each with the current price and process of its job. */
export function ConfirmedDamageList({ vehicle, items, onPressItem }: ConfirmedDamageListProps) {
  const rows = items.flatMap((item) => {
    const fields = getDamageFields(item);
    const job = findDamageJob(vehicle, item);
    return fields && job ? [{ item, fields, job }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <>
      <CarDiagram markers={rows.map(({ fields }) => fields)} />
      {rows.map(({ item, fields, job }, index) => (
        <DamageItemCard
          key={item.id}
          index={index}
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
