import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { extractFirstFrame } from './ffmpeg';

const THUMBNAIL_PIXELS = 480;
const MAX_PHOTO_PIXELS = 64_000_000;
const limitFrameExtraction = pLimit(2);

// Each file is read once, so the cache would only keep deleted files open.
sharp.cache(false);

/** Decodes the whole image, so it rejects for a truncated one. */
export function createPhotoThumbnail(photoPath: string): Promise<Buffer> {
  return sharp(photoPath, { failOn: 'error', autoOrient: true, limitInputPixels: MAX_PHOTO_PIXELS })
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
}

/** Writes an intermediate file beside `videoPath`, which must be in a temporary directory. */
export async function createVideoThumbnail(videoPath: string): Promise<Buffer> {
  const framePath = join(dirname(videoPath), 'frame.jpg');
  await limitFrameExtraction(() => extractFirstFrame(videoPath, framePath));
  return createPhotoThumbnail(framePath);
}
