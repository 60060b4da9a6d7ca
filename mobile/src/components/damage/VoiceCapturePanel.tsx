import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import type { VoiceCapture } from '@/hooks/damage/useVoiceCapture';
import { captureStrings } from '@/i18n/damage';
import { CaptureButton } from './CaptureButton';
import { CaptureLayout } from './CaptureLayout';
import { LevelMeter } from './LevelMeter';
import { PermissionNotice } from './PermissionNotice';

const BUTTON_LABELS: Record<VoiceCapture['phase'], string> = {
  idle: captureStrings.startRecording,
  starting: captureStrings.startRecording,
  recording: captureStrings.finishRecording,
  saving: captureStrings.saving,
  saved: captureStrings.saving,
};

export function VoiceCapturePanel({
  phase,
  deniedPermission,
  getStatus,
  startRecording,
  finishRecording,
}: VoiceCapture) {
  const isRecording = phase === 'recording';
  const isInert = useRepeatGuard(isRecording);
  if (deniedPermission) return <PermissionNotice permission={deniedPermission} />;
  return (
    <CaptureLayout mode="voice">
      {/* The key resets the meter after a failed recording. */}
      <LevelMeter key={String(phase === 'idle')} isRecording={isRecording} getStatus={getStatus} />
      <CaptureButton
        icon={isRecording ? 'stop' : 'microphone'}
        label={BUTTON_LABELS[phase]}
        isRecording={isRecording}
        isBusy={!isRecording && phase !== 'idle'}
        isInert={isInert}
        onPress={isRecording ? finishRecording : startRecording}
      />
    </CaptureLayout>
  );
}
