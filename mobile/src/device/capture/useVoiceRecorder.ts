import { useEventListener } from 'expo';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder, type RecordingOptions } from 'expo-audio';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, useRef } from 'react';
import { MAX_VOICE_SECONDS } from '@/constants/capture';
import { deleteIfPresent } from '../deleteIfPresent';
import { PLAYBACK_MODE, RECORDING_MODE } from './audioModes';
import type { CapturedFile, VoiceRecorder } from './types';

const SILENCE_DB = -160;
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  directory: 'document',
  isMeteringEnabled: true,
};

/** iOS stays in the recording mode, which holds Bluetooth headphones at call quality, until another mode is set. */
function leaveRecordingMode(): void {
  // A failure is harmless: the next recording or playback sets its own mode.
  void Promise.allSettled([setAudioModeAsync(PLAYBACK_MODE)]);
}

export function useVoiceRecorder(onFinish: (file: CapturedFile | null) => void): VoiceRecorder {
  // Auto-lock would end the recording during a walk round the car.
  useKeepAwake();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const unfinishedUri = useRef<string | null>(null);

  useEventListener(recorder, 'recordingStatusUpdate', ({ isFinished, url }) => {
    if (!isFinished || unfinishedUri.current === null) return;
    if (!url) deleteIfPresent(new File(unfinishedUri.current));
    unfinishedUri.current = null;
    leaveRecordingMode();
    onFinish(url ? { kind: 'audio', uri: url, contentType: 'audio/mp4', extension: '.m4a' } : null);
  });

  // Nothing purges the documents directory, so an abandoned recording is deleted here.
  useEffect(
    () => () => {
      if (unfinishedUri.current === null) return;
      deleteIfPresent(new File(unfinishedUri.current));
      leaveRecordingMode();
    },
    [],
  );

  return useMemo(
    () => ({
      async start() {
        await setAudioModeAsync(RECORDING_MODE);
        // Passing the options makes iOS record to a new file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        unfinishedUri.current = recorder.uri;
        recorder.record({ forDuration: MAX_VOICE_SECONDS });
      },
      stop: () => recorder.stop(),
      getStatus() {
        const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
        return { durationMs: durationMillis, levelDb: metering };
      },
    }),
    [recorder],
  );
}
