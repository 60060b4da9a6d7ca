import type { Vehicle } from '@prepline/domain';
import { Banner, Sheet } from '@/components/ui';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { damageStrings } from '@/i18n/damage';
import { listDamageDrafts } from '@/lib/damage/damageItems';
import { openSheet } from '@/stores/sheetStore';
import { DamageDraftList, openDamageItem } from './DamageDraftList';

export function DamageDraftBanner({ vehicle }: { vehicle: Vehicle }) {
  const formatMessage = useIsManager() ? damageStrings.formatDraftsToCheck : damageStrings.formatDraftsWaiting;
  const drafts = listDamageDrafts(vehicle);
  const [firstDraft] = drafts;
  if (!firstDraft) return null;

  const draftSheet = (
    <Sheet title={damageStrings.drafts}>
      <DamageDraftList vehicle={vehicle} />
    </Sheet>
  );
  return (
    <Banner
      tone="warning"
      icon="damage"
      message={formatMessage(drafts.length)}
      onPress={() => (drafts.length === 1 ? openDamageItem(firstDraft) : openSheet(draftSheet))}
    />
  );
}
