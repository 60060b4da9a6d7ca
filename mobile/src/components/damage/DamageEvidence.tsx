import type { DamageItem, Vehicle } from '@prepline/domain';
import { useDamageMedia } from '@/hooks/useMediaQueue';
import { PhotoStrip } from './PhotoStrip';
import { TranscriptCard } from './TranscriptCard';

/** The photos, recording and note of a confirmed item. */
export function DamageEvidence({
  vehicle,
  item,
  isEditable,
}: {
  vehicle: Vehicle;
  item: DamageItem;
  isEditable?: boolean;
}) {
  const { recording } = useDamageMedia(vehicle, item);
  return (
    <>
      <PhotoStrip vehicle={vehicle} item={item} isEditable={isEditable} />
      <TranscriptCard transcript={item.transcript} recording={recording} />
    </>
  );
}
