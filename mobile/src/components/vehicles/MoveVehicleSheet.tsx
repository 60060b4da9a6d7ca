import { actions, type Vehicle } from '@prepline/domain';
import { OptionSheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { vehicleDetailStrings } from '@/i18n/vehicles';
import { getSiteName, listSiteOptions } from '@/lib/settingNames';
import { showToast } from '@/stores/showToast';

export function MoveVehicleSheet({ vehicle }: { vehicle: Vehicle }) {
  const settings = useSettings();
  const submitAction = useSubmitAction();

  async function moveVehicle(siteId: string): Promise<void> {
    if (siteId !== vehicle.siteId && (await submitAction(actions.updateVehicle(vehicle.id, { siteId }))))
      showToast({ message: vehicleDetailStrings.formatMoved(getSiteName(settings, siteId)) });
  }

  return (
    <OptionSheet
      title={vehicleDetailStrings.move}
      options={listSiteOptions(settings)}
      value={vehicle.siteId}
      onSelect={moveVehicle}
    />
  );
}
