import { MAX_PHOTOS_PER_ITEM, type DamageItem, type Vehicle } from '@prepline/domain';
import { Button, ConfirmSheet } from '@/components/ui';
import { useCameraCapture } from '@/hooks/useCameraCapture';
import { useDamageMedia } from '@/hooks/useMediaQueue';
import { useAdapters } from '@/hooks/useServices';
import { captureStrings } from '@/i18n/damage';
import { mediaStrings } from '@/i18n/media';
import { createCaptureTarget } from '@/lib/damageMedia';
import { openSheet } from '@/stores/sheetStore';

export function AddPhotoButton({ vehicle, item }: { vehicle: Vehicle; item: DamageItem }) {
  const { openSystemSettings } = useAdapters();
  const isFull = useDamageMedia(vehicle, item).photos.length >= MAX_PHOTOS_PER_ITEM;
  const { isCapturing, startCapture } = useCameraCapture('photo', createCaptureTarget(vehicle, item.id), {
    onDenied: (permission) =>
      openSheet(
        <ConfirmSheet
          {...captureStrings.permissions[permission]}
          confirmLabel={captureStrings.openSettings}
          onConfirm={openSystemSettings}
        />,
      ),
  });
  return (
    <Button
      isFlexible
      variant="secondary"
      size="standard"
      icon="camera"
      label={isFull ? mediaStrings.photoLimit : mediaStrings.addPhoto}
      isDisabled={isFull}
      isLoading={isCapturing}
      onPress={startCapture}
    />
  );
}
