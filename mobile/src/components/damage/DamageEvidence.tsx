import { useDamageMedia } from '@/hooks/sync/useMediaQueue';
import { PhotoStrip, type DamageMediaProps } from './PhotoStrip';
import { TranscriptCard } from './TranscriptCard';

/** The photos, recording and note of a confirmed item. */
export function DamageEvidence({ vehicle, item, isEditable }: DamageMediaProps) {
  const { recording } = useDamageMedia(vehicle, item);
  return (
    <>
      <PhotoStrip vehicle={vehicle} item={item} isEditable={isEditable} />
      <TranscriptCard transcript={item.transcript} recording={recording} />
    </>
  );
}
