import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, type ImagePickerAsset } from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PIXELS, MAX_VIDEO_SECONDS, PHOTO_QUALITY } from '@/constants/capture';
import { deleteIfPresent } from '../deleteIfPresent';
import type { Camera, CapturedFile } from './types';

async function compressPhoto({ uri, width, height }: ImagePickerAsset): Promise<CapturedFile> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS)
      context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS });
    image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    return { kind: 'photo', uri: result.uri, contentType: 'image/jpeg', extension: '.jpg' };
  } finally {
    // Both hold a decoded bitmap, which would otherwise stay in memory until garbage collection.
    context.release();
    image?.release();
    deleteIfPresent(new File(uri));
  }
}

function describeVideo({ uri, duration }: ImagePickerAsset): CapturedFile {
  const container = /\.mov$/i.test(uri)
    ? { contentType: 'video/quicktime', extension: '.mov' }
    : { contentType: 'video/mp4', extension: '.mp4' };
  return { kind: 'video', uri, ...container, durationMs: duration ?? undefined };
}

async function convertAsset(asset: ImagePickerAsset | undefined): Promise<CapturedFile | null> {
  if (!asset) return null;
  return asset.type === 'video' ? describeVideo(asset) : compressPhoto(asset);
}

export const camera: Camera = {
  async capture(mode) {
    const { assets } = await launchCameraAsync(
      mode === 'photo' ? { mediaTypes: 'images' } : { mediaTypes: 'videos', videoMaxDuration: MAX_VIDEO_SECONDS },
    );
    return convertAsset(assets?.[0]);
  },
  async takePendingCapture() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`pending capture failed with ${result.code}: ${result.message}`);
    return convertAsset(result?.assets?.[0]);
  },
};
