import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui';
import type { CameraMode } from '@/device/capture/types';
import { useCameraCapture } from '@/hooks/damage/useCameraCapture';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';
import { captureStrings } from '@/i18n/damage';
import type { CaptureTarget } from '@/types/media';
import { CaptureButton } from './CaptureButton';
import { CaptureLayout } from './CaptureLayout';
import { PermissionNotice } from './PermissionNotice';

const VIEWFINDER_PATH =
  'M3,24 V14 Q3,3 14,3 H26 M124,3 H136 Q147,3 147,14 V24 M147,76 V86 Q147,97 136,97 H124 M26,97 H14 Q3,97 3,86 V76';

function ViewfinderIllustration() {
  const theme = useTheme();
  const height = useIsShortWindow() ? 88 : 150;
  return (
    <View aria-hidden style={[styles.illustration, { height, width: height * 1.5 }]}>
      <Svg viewBox="0 0 150 100" style={StyleSheet.absoluteFill}>
        <Path d={VIEWFINDER_PATH} fill="none" stroke={theme.tones.action.text} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <Icon name="vehicleSelected" size={height * 0.75} colour={theme.borderStrong} />
    </View>
  );
}

export function CameraCapturePanel({
  mode,
  target,
  onSaved,
}: {
  mode: CameraMode;
  target: CaptureTarget;
  onSaved: () => void;
}) {
  const { deniedPermission, isCapturing, startCapture } = useCameraCapture(mode, target, { onSaved });
  if (deniedPermission) return <PermissionNotice permission={deniedPermission} />;
  return (
    <CaptureLayout mode={mode}>
      <ViewfinderIllustration />
      <CaptureButton
        icon={mode === 'photo' ? 'camera' : 'video'}
        label={captureStrings.cameraActions[mode]}
        isBusy={isCapturing}
        onPress={startCapture}
      />
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
