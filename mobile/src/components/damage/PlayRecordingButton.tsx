import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { RADIUS, TARGET_SIZE } from '@/constants/theme';
import type { MediaSource } from '@/device/capture/types';
import { useMediaSource } from '@/hooks/damage/useMediaSource';
import { useAdapters } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { commonStrings } from '@/i18n/common';
import { mediaStrings } from '@/i18n/media';
import type { DamageMedia } from '@/lib/damage/damageMedia';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import { VideoViewer } from './VideoViewer';

/** Shows a spinner without `icon`. */
function RoundButton({
  icon,
  label,
  onPress,
}: {
  icon?: 'play' | 'pause' | 'video';
  label: string;
  onPress?: () => unknown;
}) {
  const theme = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor: theme.actionFill }]}>
      {icon ? <Icon name={icon} size={22} tone="onFill" /> : <ActivityIndicator aria-hidden color={theme.onFill} />}
    </Touchable>
  );
}

function useFailureCallback(hasFailed: boolean, onFailure: () => void): void {
  const handleFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (hasFailed) handleFailure();
  }, [hasFailed]);
}

function AudioControl({ source, onFailure }: { source: MediaSource; onFailure: () => void }) {
  const { useAudioPlayback } = useAdapters();
  const { isPlaying, hasFailed, play, pause } = useAudioPlayback(source);
  useFailureCallback(hasFailed, onFailure);
  if (isPlaying) return <RoundButton icon="pause" label={mediaStrings.pauseAudio} onPress={pause} />;
  return <RoundButton icon="play" label={mediaStrings.playAudio} onPress={play} />;
}

function AudioLoader({ recording, onFailure }: { recording: DamageMedia; onFailure: () => void }) {
  const { source, hasFailed, reportFailure } = useMediaSource(recording);
  useFailureCallback(hasFailed, onFailure);
  return source ? (
    <AudioControl source={source} onFailure={reportFailure} />
  ) : (
    <RoundButton label={commonStrings.loading} />
  );
}

/** Plays a voice note in place and a video full screen. Nothing is downloaded before the first press. */
export function PlayRecordingButton({ recording }: { recording: DamageMedia }) {
  const [isRequested, setIsRequested] = useState(false);

  function startAudio(): void {
    if (recording.isAvailable) setIsRequested(true);
    else showToast({ tone: 'danger', message: mediaStrings.notArrived });
  }

  function handleFailure(): void {
    setIsRequested(false);
    showToast({ tone: 'danger', message: mediaStrings.loadFailed });
  }

  if (recording.kind === 'video')
    return (
      <RoundButton
        icon="video"
        label={mediaStrings.playVideo}
        onPress={() => openSheet(<VideoViewer video={recording} />)}
      />
    );
  if (isRequested) return <AudioLoader recording={recording} onFailure={handleFailure} />;
  return <RoundButton icon="play" label={mediaStrings.playAudio} onPress={startAudio} />;
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE.standard,
    height: TARGET_SIZE.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
