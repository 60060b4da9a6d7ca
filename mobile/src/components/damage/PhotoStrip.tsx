import { MAX_PHOTOS_PER_ITEM, type DamageItem, type Vehicle } from '@prepline/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useDamageMedia, useRemoveMedia, useUploadProgress } from '@/hooks/sync/useMediaQueue';
import { useTheme } from '@/hooks/useTheme';
import { mediaStrings } from '@/i18n/media';
import { openSheet } from '@/stores/sheetStore';
import type { QueuedMedia } from '@/types/media';
import { AddPhotoTile, PHOTO_TILE_SIZE } from './AddPhotoButton';
import { MediaThumbnail } from './MediaThumbnail';
import { PhotoViewer } from './PhotoViewer';

function UploadOverlay({ entry }: { entry: QueuedMedia }) {
  const fraction = useUploadProgress(entry.id);
  const tone = entry.refusalCode ? 'danger' : 'neutral';
  const backgroundColor = useTheme().tones[tone].background;
  if (fraction !== undefined)
    return (
      <View style={styles.overlay}>
        <ProgressBar label={mediaStrings.uploading} fraction={fraction} />
      </View>
    );
  // A Badge would outgrow the fixed-size tile at large text sizes.
  return (
    <View style={[styles.overlay, styles.status, { backgroundColor }]}>
      <AppText variant="micro" tone={tone} isCentred>
        {entry.refusalCode ? mediaStrings.notSent : mediaStrings.waiting}
      </AppText>
    </View>
  );
}

export interface DamageMediaProps {
  vehicle: Vehicle;
  item: DamageItem;
  /** Allows adding and removing photos. */
  isEditable?: boolean;
}

/** An item's photos, each opening full screen. Renders nothing without any. */
export function PhotoStrip({ vehicle, item, isEditable }: DamageMediaProps) {
  const { photos } = useDamageMedia(vehicle, item);
  const removeMedia = useRemoveMedia(vehicle);
  const removePhoto = isEditable ? (mediaId: string) => removeMedia(mediaId, [item]) : undefined;
  const isFull = photos.length >= MAX_PHOTOS_PER_ITEM;
  if (photos.length === 0) return null;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {isEditable && !isFull && <AddPhotoTile vehicle={vehicle} item={item} />}
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={mediaStrings.formatPhotoPosition(index, photos.length)}
            onPress={() => openSheet(<PhotoViewer photos={photos} initialIndex={index} onRemove={removePhoto} />)}
          >
            <MediaThumbnail media={photo} size={PHOTO_TILE_SIZE} />
            {photo.queuedEntry && <UploadOverlay entry={photo.queuedEntry} />}
          </Touchable>
        ))}
      </ScrollView>
      {isEditable && isFull && (
        <AppText variant="caption" tone="secondary">
          {mediaStrings.photoLimit}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  overlay: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  status: { paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
});
