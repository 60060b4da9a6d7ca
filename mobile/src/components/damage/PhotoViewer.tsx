import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, ConfirmSheet, IconButton } from '@/components/ui';
import { useMediaSource } from '@/hooks/damage/useMediaSource';
import { mediaStrings } from '@/i18n/media';
import type { DamageMedia } from '@/lib/damage/damageMedia';
import { closeSheet, openSheet } from '@/stores/sheetStore';
import { MediaViewerFrame, MediaViewerStatus } from './MediaViewerFrame';
import { ZoomableView } from './ZoomableView';

function FullPhoto({ photo, label, onRetry }: { photo: DamageMedia; label: string; onRetry: () => void }) {
  const { source, hasFailed, reportFailure } = useMediaSource(photo);
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {!(source && isLoaded) && (
        <MediaViewerStatus isAvailable={photo.isAvailable} hasFailed={hasFailed} onRetry={onRetry} />
      )}
      {source && (
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={() => setIsLoaded(true)}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

interface PhotoViewerProps {
  photos: readonly DamageMedia[];
  initialIndex: number;
  /** Offers Remove, which closes the viewer. */
  onRemove?: (mediaId: string) => unknown;
}

export function PhotoViewer({ photos, initialIndex, onRemove }: PhotoViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  const [attemptCount, setAttemptCount] = useState(0);
  const photo = photos[index];
  if (!photo) throw new RangeError(`index must be below ${photos.length}, received ${index}`);
  const title = mediaStrings.formatPhotoPosition(index, photos.length);

  function moveIndex(step: number): void {
    if (photos[index + step]) setIndex(index + step);
  }

  function confirmRemoval(mediaId: string): void {
    function removePhoto(): void {
      closeSheet();
      onRemove?.(mediaId);
    }
    openSheet(
      <ConfirmSheet
        isDestructive
        title={mediaStrings.removePhotoTitle}
        message={mediaStrings.removePhotoMessage}
        confirmLabel={mediaStrings.removePhoto}
        onConfirm={removePhoto}
      />,
    );
  }

  const renderStepButton = (step: number, icon: 'back' | 'forward', label: string) =>
    photos.length > 1 && (
      <IconButton
        isPlain
        tone="onFill"
        icon={icon}
        label={label}
        isDisabled={!photos[index + step]}
        onPress={() => moveIndex(step)}
      />
    );

  return (
    <MediaViewerFrame
      title={title}
      trailing={
        onRemove && (
          <IconButton
            isPlain
            tone="onFill"
            icon="delete"
            label={mediaStrings.removePhoto}
            onPress={() => confirmRemoval(photo.id)}
          />
        )
      }
      footer={
        <>
          {renderStepButton(-1, 'back', mediaStrings.previousPhoto)}
          <AppText variant="caption" tone="onFill" isCentred isFlexible>
            {mediaStrings.zoomHint}
          </AppText>
          {renderStepButton(1, 'forward', mediaStrings.nextPhoto)}
        </>
      }
    >
      <ZoomableView key={`${photo.id}/${attemptCount}`} onSwipe={moveIndex}>
        <FullPhoto photo={photo} label={title} onRetry={() => setAttemptCount(attemptCount + 1)} />
      </ZoomableView>
    </MediaViewerFrame>
  );
}
