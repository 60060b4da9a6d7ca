import type { Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { Banner } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { approvalStrings } from '@/i18n/jobs';
import { getDamagePath, listDamageDrafts } from '@/lib/damage/damageItems';
import { listUnrequestedJobs } from '@/lib/jobs/unrequestedWork';

/** Links to the vehicle's work that has not reached approval: damage drafts and planned jobs. */
export function UnrequestedWorkBanners({ vehicle }: { vehicle: Vehicle }) {
  const drafts = listDamageDrafts(vehicle);
  const [firstDraft] = drafts;
  const unrequestedCount = listUnrequestedJobs(vehicle, useSettings()).length;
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
          onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}
        />
      )}
    </>
  );
}
