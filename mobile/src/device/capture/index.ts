import { Image } from 'expo-image';
import { camera } from './camera';
import { capturePermissions } from './capturePermissions';
import { mediaFiles } from './mediaFiles';
import type { CaptureAdapters } from './types';
import { useAudioPlayback } from './useAudioPlayback';
import { useVoiceRecorder } from './useVoiceRecorder';
import { VideoPlayer } from './VideoPlayer';

export const captureAdapters: CaptureAdapters = {
  capturePermissions,
  camera,
  mediaFiles,
  useVoiceRecorder,
  useAudioPlayback,
  VideoPlayer,
  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
