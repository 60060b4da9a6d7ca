import { useState } from 'react';
import { View } from 'react-native';

export const CAPTURED_FILES = {
  photo: { kind: 'photo', uri: 'file:///cache/photo.jpg', contentType: 'image/jpeg', extension: '.jpg' },
  audio: { kind: 'audio', uri: 'file:///cache/note.m4a', contentType: 'audio/mp4', extension: '.m4a' },
  video: {
    kind: 'video',
    uri: 'file:///cache/clip.mp4',
    contentType: 'video/mp4',
    extension: '.mp4',
    durationMs: 20_000,
  },
};

export const acceptUpload = async (_fileName, { fields }) => ({ status: 200, body: JSON.stringify({ id: fields.id }) });
export const createUploadRefusal = (status, code) => async () => ({ status, body: JSON.stringify({ code }) });

const getRecorderStatus = () => ({ durationMs: 18_000, levelDb: -20 });

export function createCaptureAdapters() {
  const fileNames = new Set();
  return {
    capturePermissions: { isBlocked: jest.fn(async () => false), request: jest.fn(async () => true) },
    camera: { capture: jest.fn(async (mode) => CAPTURED_FILES[mode]), takePendingCapture: jest.fn(async () => null) },
    mediaFiles: {
      fileNames,
      store: jest.fn(async (_sourceUri, fileName) => {
        fileNames.add(fileName);
        return 400_000;
      }),
      findUri: async (fileName) => (fileNames.has(fileName) ? `file:///documents/media/${fileName}` : null),
      upload: jest.fn(acceptUpload),
      delete: async (fileName) => void fileNames.delete(fileName),
    },
    useVoiceRecorder: (onFinish) => ({
      start: async () => undefined,
      stop: async () => onFinish(CAPTURED_FILES.audio),
      getStatus: getRecorderStatus,
    }),
    useAudioPlayback() {
      const [isPlaying, setIsPlaying] = useState(true);
      return { isPlaying, hasFailed: false, play: async () => setIsPlaying(true), pause: () => setIsPlaying(false) };
    },
    VideoPlayer: ({ source }) => <View testID="video-player" {...source} />,
    clearImageCache: jest.fn(async () => undefined),
  };
}
