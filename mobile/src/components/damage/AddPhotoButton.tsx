import type { DamageItem, Vehicle } from '@prepline/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Button, ConfirmSheet, Icon, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCameraCapture } from '@/hooks/damage/useCameraCapture';
import { useAdapters } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { captureStrings } from '@/i18n/damage';
import { mediaStrings } from '@/i18n/media';
import { createCaptureTarget } from '@/lib/damage/damageMedia';
import { openSheet } from '@/stores/sheetStore';

export const PHOTO_TILE_SIZE = 104;

interface AddPhotoProps {
  vehicle: Vehicle;
  item: DamageItem;
}

function useAddPhoto({ vehicle, item }: AddPhotoProps) {
  const { openSystemSettings } = useAdapters();
  return useCameraCapture('photo', createCaptureTarget(vehicle, item.id), {
    onDenied: (permission) =>
      openSheet(
        <ConfirmSheet
          {...captureStrings.permissions[permission]}
          confirmLabel={captureStrings.openSettings}
          onConfirm={openSystemSettings}
        />,
      ),
  });
}

/** For an item's first photo. */
export function AddPhotoButton(props: AddPhotoProps) {
  const { isCapturing, startCapture } = useAddPhoto(props);
  return (
    <Button
      isFlexible
      variant="secondary"
      size="standard"
      icon="camera"
      label={mediaStrings.addPhoto}
      isLoading={isCapturing}
      onPress={startCapture}
    />
  );
}

/** For further photos, beside their thumbnails. */
export function AddPhotoTile(props: AddPhotoProps) {
  const colours = useTheme().tones.action;
  const { isCapturing, startCapture } = useAddPhoto(props);
  return (
    <Touchable
      aria-label={mediaStrings.addPhoto}
      aria-busy={isCapturing}
      disabled={isCapturing}
      onPress={startCapture}
      style={[styles.tile, { backgroundColor: colours.background }]}
    >
      {isCapturing ? (
        <ActivityIndicator aria-hidden color={colours.text} />
      ) : (
        <Icon name="camera" size={28} tone="action" />
      )}
      <AppText variant="label" tone="action" isCentred maxFontSizeMultiplier={1.3}>
        {mediaStrings.addPhoto}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
