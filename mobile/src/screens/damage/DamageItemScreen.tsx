import type { Vehicle } from '@prepline/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useMember } from '@/hooks/useWorkspaceState';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { damageStrings } from '@/i18n/damage';
import { canEditDamage } from '@/lib/damage/damageItems';
import { CheckDamageScreen } from './CheckDamageScreen';
import { ConfirmedDamageScreen } from './ConfirmedDamageScreen';
import { JobsCreatedScreen } from './JobsCreatedScreen';

function DamageItemContent({ vehicle, itemId }: { vehicle: Vehicle; itemId: string }) {
  const member = useMember();
  const { canWrite } = useVehiclePermissions(vehicle);
  const [createdJobIds, setCreatedJobIds] = useState<string[]>();
  const isInert = useRepeatGuard(createdJobIds !== undefined);
  const item = vehicle.damageItems.find(({ id, discardedAt }) => id === itemId && discardedAt === null);
  if (!item)
    return (
      <UnavailableScreen icon="damage" title={damageStrings.missingTitle} message={damageStrings.missingMessage} />
    );

  const isEditable = canWrite && canEditDamage(member, item);
  if (item.confirmedAt === null)
    return <CheckDamageScreen vehicle={vehicle} draft={item} isEditable={isEditable} onConfirmed={setCreatedJobIds} />;
  if (createdJobIds) return <JobsCreatedScreen vehicle={vehicle} jobIds={createdJobIds} isInert={isInert} />;
  return <ConfirmedDamageScreen vehicle={vehicle} item={item} isEditable={isEditable} />;
}

/** Reviews a draft, or shows an item that is already confirmed. */
export function DamageItemScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <VehicleGate>{(vehicle) => <DamageItemContent key={itemId} vehicle={vehicle} itemId={itemId} />}</VehicleGate>;
}
