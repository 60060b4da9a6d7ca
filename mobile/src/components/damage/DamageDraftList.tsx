import type { DamageItem, Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { AppText, Badge, Card, Column, Icon, Row } from '@/components/ui';
import { useDamageMedia } from '@/hooks/sync/useMediaQueue';
import { useNow } from '@/hooks/useNow';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { damageStrings, getAreaLabel } from '@/i18n/damage';
import { getDamagePath, listDamageDrafts } from '@/lib/damage/damageItems';
import { getDraftStatus } from '@/lib/damage/damageMedia';
import { getMemberName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatTimeAgo } from '@/lib/time';
import { closeAllSheets } from '@/stores/sheetStore';
import { DamageThumbnail } from './DamageThumbnail';

const STATUS_STYLES = {
  awaiting_transcription: { tone: 'neutral', icon: 'waiting' },
  upload_refused: { tone: 'danger', icon: 'error' },
  transcription_failed: { tone: 'danger', icon: 'error' },
  ready: { tone: 'warning', icon: 'damage' },
} as const;

function getDraftTitle({ transcript, area, source }: DamageItem): string {
  if (transcript) return damageStrings.formatQuotation(transcript);
  return area ? getAreaLabel(area) : damageStrings.sources[source];
}

export function openDamageItem({ vehicleId, id }: DamageItem): void {
  closeAllSheets();
  router.navigate(getDamagePath(vehicleId, id));
}

function DraftCard({ vehicle, draft }: { vehicle: Vehicle; draft: DamageItem }) {
  const now = useNow();
  const reporterName = getMemberName(useSettings(), draft.createdBy);
  const status = getDraftStatus(draft, useDamageMedia(vehicle, draft).recording);
  const isWaitingForManager = !useIsManager() && status === 'ready';
  return (
    <Card onPress={() => openDamageItem(draft)}>
      <Row gap="md">
        <DamageThumbnail vehicle={vehicle} item={draft} />
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {getDraftTitle(draft)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {joinDetails(reporterName, formatTimeAgo(draft.createdAt, now))}
          </AppText>
          <Row>
            <Badge
              {...STATUS_STYLES[status]}
              label={isWaitingForManager ? damageStrings.waitingForManager : damageStrings.draftStatuses[status]}
            />
          </Row>
        </Column>
        <Icon name="forward" size={22} tone="action" />
      </Row>
    </Card>
  );
}

export function DamageDraftList({ vehicle }: { vehicle: Vehicle }) {
  return listDamageDrafts(vehicle).map((draft) => <DraftCard key={draft.id} vehicle={vehicle} draft={draft} />);
}
