import { Banner, Card } from '@/components/ui';
import { useRemoveMedia } from '@/hooks/sync/useMediaQueue';
import { useMemberServices } from '@/hooks/useServices';
import { useVehicle, useWorkspaceState } from '@/hooks/useWorkspaceState';
import { mediaStrings } from '@/i18n/media';
import { findOwningItem } from '@/services/media/findOwningItem';
import type { QueuedMedia } from '@/types/media';
import { QueuedMediaRow } from './QueuedMediaRow';
import { RetryOrDiscardButtons } from './RetryOrDiscardButtons';

export function RefusedMediaCard({ entry }: { entry: QueuedMedia }) {
  const { mediaQueue } = useMemberServices();
  const vehicleId = useWorkspaceState((view) => findOwningItem(view, entry)?.vehicleId ?? entry.vehicleId);
  const removeMedia = useRemoveMedia(useVehicle(vehicleId));
  return (
    <Card>
      <QueuedMediaRow entry={entry} />
      {entry.refusalCode && <Banner tone="warning" message={mediaStrings.describeRefusal(entry.refusalCode)} />}
      <RetryOrDiscardButtons
        discardTitle={mediaStrings.discardTitle}
        discardMessage={mediaStrings.discardMessage}
        onRetry={() => mediaQueue.update(entry.id, { refusalCode: undefined })}
        onDiscard={() => removeMedia(entry.id)}
      />
    </Card>
  );
}
