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
export async function writePhotoThumbnail(photoPath: string, outputPath: string): Promise<void> {
  await sharp(photoPath, { failOn: 'error', autoOrient: true, limitInputPixels: MAX_PHOTO_PIXELS })
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toFile(outputPath);
}

export async function writeVideoThumbnail(videoPath: string, outputPath: string): Promise<void> {
  const framePath = join(dirname(outputPath), 'frame.jpg');
  await limitFrameExtraction(() => extractFirstFrame(videoPath, framePath));
  await writePhotoThumbnail(framePath, outputPath);
}
