import type { DamageItem, Vehicle } from '@prepline/domain';
import { EmptyState, Sheet } from '@/components/ui';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { damageStrings } from '@/i18n/damage';
import { countDamageItems } from '@/lib/damage/damageItems';
import { openSheet } from '@/stores/sheetStore';
import { ConfirmedDamageList } from './ConfirmedDamageList';
import { DamageDraftList, openDamageItem } from './DamageDraftList';
import { DamageEvidence } from './DamageEvidence';
import { DamageLocationCard } from './DamageLocationCard';
import { DamageReporter } from './DamageReporter';

export function VehicleDamageTab({ vehicle }: { vehicle: Vehicle }) {
  const { canWrite } = useVehiclePermissions(vehicle);
  const isArchived = vehicle.status === 'archived';

  // An archived vehicle is not on the phone, so the item's own screen would not find it.
  function openItemSheet(item: DamageItem): void {
    openSheet(
      <Sheet title={damageStrings.title}>
        <DamageEvidence vehicle={vehicle} item={item} />
        <DamageLocationCard vehicle={vehicle} item={item} />
        <DamageReporter item={item} />
      </Sheet>,
    );
  }

  if (countDamageItems(vehicle) === 0)
    return (
      <EmptyState
        icon="damage"
        title={damageStrings.emptyTitle}
        message={canWrite ? damageStrings.emptyMessage : undefined}
      />
    );
  return (
    <>
      <DamageDraftList vehicle={vehicle} />
      <ConfirmedDamageList vehicle={vehicle} onPressItem={isArchived ? openItemSheet : openDamageItem} />
    </>
  );
}
