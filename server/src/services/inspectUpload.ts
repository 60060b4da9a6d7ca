import { stat, writeFile } from 'node:fs/promises';
import { MAX_MEDIA_BYTES, type MediaKind } from '@prepline/domain';
import { HttpError } from '../core/HttpError';
import type { Logger } from '../core/logger';
import { CONTENT_TYPES, detectContentType } from '../providers/mediaFiles/detectContentType';
import { isContainerComplete } from '../providers/mediaFiles/isContainerComplete';
import { createPhotoThumbnail, createVideoThumbnail } from '../providers/mediaFiles/thumbnails';

export function requireSizeWithinLimit(kind: MediaKind, sizeBytes: number): void {
  if (sizeBytes > MAX_MEDIA_BYTES[kind])
    throw new HttpError(413, 'too_large', `file of kind ${kind} must be at most ${MAX_MEDIA_BYTES[kind]} bytes`);
}

function createCorruptFileError(contentType: string, cause?: unknown): HttpError {
  return new HttpError(415, 'unsupported_media', `file is a truncated or unreadable ${contentType}`, { cause });
}

async function createThumbnail(path: string, kind: MediaKind, contentType: string, logger: Logger) {
  if (kind === 'audio') return undefined;
  try {
    return await (kind === 'photo' ? createPhotoThumbnail : createVideoThumbnail)(path);
  } catch (error) {
    if (kind === 'photo') throw createCorruptFileError(contentType, error);
    // ffmpeg is optional, and a phone may play a codec that it cannot decode.
    logger.warn({ err: error }, 'video thumbnail failed');
    return undefined;
  }
}

/** Checks the size, format and completeness of a temporary file, and writes its thumbnail beside it. */
export async function inspectUpload(path: string, kind: MediaKind, logger: Logger) {
  const sizeBytes = (await stat(path)).size;
  requireSizeWithinLimit(kind, sizeBytes);

  const contentType = await detectContentType(path, kind);
  if (!contentType) {
    const formats = Object.keys(CONTENT_TYPES[kind]).join(', ');
    throw new HttpError(415, 'unsupported_media', `file of kind ${kind} must be one of ${formats}`);
  }
  if (kind !== 'photo' && !(await isContainerComplete(path, contentType))) throw createCorruptFileError(contentType);

  const thumbnail = await createThumbnail(path, kind, contentType, logger);
  if (!thumbnail) return { contentType, sizeBytes };
  // Written apart from decoding, so that a full disk is an outage that the phone retries, and not a corrupt file.
  const thumbnailPath = `${path}.jpg`;
  await writeFile(thumbnailPath, thumbnail, { flush: true });
  return { contentType, sizeBytes, thumbnailPath };
}
