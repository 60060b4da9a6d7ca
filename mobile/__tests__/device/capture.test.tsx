import { act, render, renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import * as Audio from 'expo-audio';
import { File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useVideoPlayer } from 'expo-video';
import { captureAdapters } from '@/device/capture';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: jest.fn(),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const { camera, capturePermissions, mediaFiles, useAudioPlayback, useVoiceRecorder, VideoPlayer } = captureAdapters;

beforeEach(() => jest.clearAllMocks());

function createFile(directory, fileName) {
  const file = new File(directory, fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write('12345');
  return file;
}

describe('permissions', () => {
  it.each([
    [{ granted: false, canAskAgain: false }, true],
    [{ granted: false, canAskAgain: true }, false],
    [{ granted: true, canAskAgain: false }, false],
  ])('reports %j as blocked: %s', async (response, expectedResult) => {
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue(response);

    expect(await capturePermissions.isBlocked('camera')).toBe(expectedResult);
  });

  it('reports a refused microphone prompt', async () => {
    Audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await capturePermissions.request('microphone')).toBe(false);
  });
});

describe('camera', () => {
  const image = { saveAsync: jest.fn(async () => ({ uri: 'file:///cache/small.jpg' })), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  const mockCameraAsset = (asset) => ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [asset] });
  beforeEach(() => void ImageManipulator.manipulate.mockReturnValue(context));

  it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [1280, 960, []],
  ])('limits the longer edge of a %i by %i photo', async (width, height, expectedCalls) => {
    mockCameraAsset({ type: 'image', uri: 'file:///cache/photo.jpg', width, height });

    await camera.capture('photo');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('returns the re-encoded photo', async () => {
    mockCameraAsset({ type: 'image', uri: 'file:///cache/photo.heic', width: 800, height: 600 });

    expect(await camera.capture('photo')).toMatchObject({ uri: 'file:///cache/small.jpg', contentType: 'image/jpeg' });
  });

  it('deletes the full-size original of a photo', async () => {
    const original = createFile(Paths.cache, 'original.jpg');
    mockCameraAsset({ type: 'image', uri: original.uri, width: 4032, height: 3024 });

    await camera.capture('photo');

    expect(original.exists).toBe(false);
  });

  describe('when the re-encoded photo cannot be written', () => {
    let original;
    beforeEach(async () => {
      original = createFile(Paths.cache, 'original.jpg');
      mockCameraAsset({ type: 'image', uri: original.uri, width: 4032, height: 3024 });
      image.saveAsync.mockRejectedValueOnce(new Error('no space left on device'));
      await expect(camera.capture('photo')).rejects.toThrow('no space left on device');
    });

    it('releases both bitmaps', () => {
      expect([context.release.mock.calls.length, image.release.mock.calls.length]).toEqual([1, 1]);
    });

    it('deletes the full-size original', () => {
      expect(original.exists).toBe(false);
    });
  });

  it('limits a video to one minute', async () => {
    mockCameraAsset({ type: 'video', uri: 'file:///cache/clip.mp4' });

    await camera.capture('video');

    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'videos', videoMaxDuration: 60 });
  });

  it.each([
    ['clip.MOV', 'video/quicktime'],
    ['clip.mp4', 'video/mp4'],
  ])('labels %s as %s', async (fileName, contentType) => {
    mockCameraAsset({ type: 'video', uri: `file:///cache/${fileName}`, duration: 42_000 });

    expect(await camera.capture('video')).toMatchObject({ contentType, durationMs: 42_000 });
  });

  it('returns null when the user cancels', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await camera.capture('photo')).toBeNull();
  });

  it('returns the capture that outlived the app', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ type: 'video', uri: 'file:///cache/clip.mp4' }] });

    expect(await camera.takePendingCapture()).toMatchObject({ kind: 'video', uri: 'file:///cache/clip.mp4' });
  });
});

describe('media files', () => {
  it('moves a capture from the cache into the documents directory', async () => {
    const { uri } = createFile(Paths.cache, 'capture.jpg');

    const sizeBytes = await mediaFiles.store(uri, 'moved.jpg');

    expect([sizeBytes, new File(uri).exists, new File(Paths.document, 'media', 'moved.jpg').exists]).toEqual([
      5,
      false,
      true,
    ]);
  });

  it('clears both image caches', async () => {
    await captureAdapters.clearImageCache();

    expect([Image.clearMemoryCache.mock.calls, Image.clearDiskCache.mock.calls]).toEqual([[[]], [[]]]);
  });

  it('tolerates deleting a file twice', async () => {
    await mediaFiles.store(createFile(Paths.cache, 'capture.jpg').uri, 'deleted.jpg');

    await mediaFiles.delete('deleted.jpg');
    await mediaFiles.delete('deleted.jpg');

    expect(await mediaFiles.findUri('deleted.jpg')).toBeNull();
  });

  it('uploads as multipart with the fields and content type', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '{}' });

    await mediaFiles.upload('photo.jpg', {
      url: 'http://localhost/media',
      fields: { kind: 'photo' },
      contentType: 'image/jpeg',
    });

    expect(upload.mock.calls).toMatchObject([
      [
        'http://localhost/media',
        { uploadType: UploadType.MULTIPART, fieldName: 'file', mimeType: 'image/jpeg', parameters: { kind: 'photo' } },
      ],
    ]);
  });
});

describe('voice recorder', () => {
  async function startRecording() {
    const file = createFile(Paths.document, 'recording.m4a');
    const recorder = Object.assign(new EventEmitter(), {
      uri: file.uri,
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      getStatus: () => ({ durationMillis: 3000 }),
    });
    const onFinish = jest.fn();
    Audio.useAudioRecorder.mockReturnValue(recorder);
    const { result, unmount } = renderHook(() => useVoiceRecorder(onFinish));
    await result.current.start();
    const finishRecording = (url) => recorder.emit('recordingStatusUpdate', { isFinished: true, url });
    return { file, recorder, adapter: result.current, onFinish, finishRecording, unmount };
  }

  it('sets the audio mode that iOS requires', async () => {
    await startRecording();

    expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({ allowsRecording: true, playsInSilentMode: true });
  });

  it('leaves the recording mode when a recording finishes', async () => {
    const { file, finishRecording } = await startRecording();

    finishRecording(file.uri);

    expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
  });

  it('leaves the recording mode when a recording is abandoned', async () => {
    const { unmount } = await startRecording();

    unmount();

    expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
  });

  it('reports silence while the recorder has no level', async () => {
    expect((await startRecording()).adapter.getStatus()).toEqual({ durationMs: 3000, levelDb: -160 });
  });

  it('limits a recording to two minutes', async () => {
    expect((await startRecording()).recorder.record).toHaveBeenCalledWith({ forDuration: 120 });
  });

  it('delivers a finished recording once', async () => {
    const { file, onFinish, finishRecording } = await startRecording();

    finishRecording(file.uri);
    finishRecording(file.uri);

    expect(onFinish.mock.calls).toMatchObject([[{ kind: 'audio', uri: file.uri, contentType: 'audio/mp4' }]]);
  });

  it('reports a failed recording as null', async () => {
    const { onFinish, finishRecording } = await startRecording();

    finishRecording(null);

    expect(onFinish).toHaveBeenCalledWith(null);
  });

  it('deletes a recording that is abandoned', async () => {
    const { file, unmount } = await startRecording();

    unmount();

    expect(file.exists).toBe(false);
  });

  it('keeps a finished recording on unmount', async () => {
    const { file, finishRecording, unmount } = await startRecording();
    finishRecording(file.uri);

    unmount();

    expect(file.exists).toBe(true);
  });
});

describe('playback', () => {
  it('rewinds a finished voice note before playing it again', async () => {
    const player = { duration: 18, currentTime: 0, play: jest.fn(), seekTo: jest.fn() };
    Audio.useAudioPlayer.mockReturnValue(player);
    Audio.useAudioPlayerStatus.mockReturnValue({ playing: false, error: null });
    const { result } = renderHook(() => useAudioPlayback({ uri: 'file:///note.m4a' }));
    await act(() => Promise.resolve());
    player.currentTime = 18;

    await result.current.play();

    expect(player.seekTo.mock.calls).toEqual([[0]]);
  });

  it('reports a voice note that fails to load', async () => {
    Audio.useAudioPlayer.mockReturnValue({ duration: 0, play: jest.fn() });
    Audio.useAudioPlayerStatus.mockReturnValue({ playing: false, error: 'source error' });

    const { result } = renderHook(() => useAudioPlayback({ uri: 'file:///note.m4a' }));
    await act(() => Promise.resolve());

    expect(result.current.hasFailed).toBe(true);
  });

  it('reports a video that fails to load', () => {
    const player = new EventEmitter();
    const onError = jest.fn();
    useVideoPlayer.mockReturnValue(player);
    render(<VideoPlayer source={{ uri: 'file:///clip.mp4' }} onError={onError} />);

    player.emit('statusChange', { status: 'error' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
