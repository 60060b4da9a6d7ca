import type { Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { Banner } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { approvalStrings } from '@/i18n/jobs';
import { processStrings } from '@/i18n/vehicles';
import { getDamagePath, listDamageDrafts } from '@/lib/damage/damageItems';
import { listStalledProcessIds, listUnrequestedJobs } from '@/lib/jobs/unrequestedWork';
import { getProcessName } from '@/lib/settingNames';

/** Links to what a manager must check besides requests: damage drafts, planned jobs and stalled processes. */
export function VehicleCheckBanners({ vehicle }: { vehicle: Vehicle }) {
  const settings = useSettings();
  const drafts = listDamageDrafts(vehicle);
  const [firstDraft] = drafts;
  const unrequestedCount = listUnrequestedJobs(vehicle, settings).length;
  const openVehicle = () => router.navigate(`/vehicles/${vehicle.id}`);
  return (
    <>
      {firstDraft && (
        <Banner
          tone="action"
          icon="damage"
          message={approvalStrings.formatDamageToCheck(drafts.length)}
          onPress={() => router.navigate(getDamagePath(vehicle.id, firstDraft.id))}
        />
      )}
      {unrequestedCount > 0 && (
        <Banner
          tone="action"
          icon="prepPlan"
          message={approvalStrings.formatUnrequested(unrequestedCount)}
          onPress={openVehicle}
        />
      )}
      {listStalledProcessIds(vehicle).map((processId) => (
        <Banner
          key={processId}
          tone="warning"
          icon="process"
          message={processStrings.formatNoOpenJobs(getProcessName(settings, processId))}
          detail={approvalStrings.stalledDetail}
          onPress={openVehicle}
        />
      ))}
    </>
  );
}
