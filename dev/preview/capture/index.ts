import type { CaptureAdapters } from '@/device/capture/types';
import { camera, capturePermissions } from './camera';
import { mediaFiles } from './mediaFiles';
import { useAudioPlayback, VideoPlayer } from './playback';
import { useVoiceRecorder } from './useVoiceRecorder';

export const captureAdapters: CaptureAdapters = {
  capturePermissions,
  camera,
  mediaFiles,
  useVoiceRecorder,
  useAudioPlayback,
  VideoPlayer,
  // A page cannot clear the browser's HTTP cache.
  clearImageCache: () => Promise.resolve(),
};
