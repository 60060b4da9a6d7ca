import type { DamageItem, Vehicle } from '@prepline/domain';
import { useDamageMedia } from '@/hooks/sync/useMediaQueue';
import { MediaThumbnail } from './MediaThumbnail';

/** An item's first photo, or else its recording. Renders nothing without media. */
export function DamageThumbnail({ vehicle, item }: { vehicle: Vehicle; item: DamageItem }) {
  const { photos, recording } = useDamageMedia(vehicle, item);
  const media = photos[0] ?? recording;
  return media ? <MediaThumbnail media={media} size={48} /> : null;
}
