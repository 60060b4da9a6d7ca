import type { MediaKind } from '@prepline/domain';
import { fileTypeFromFile } from 'file-type';

/** By detected extension. Android's audio recorder writes the same header as its camera, so both read as `mp4`. */
export const CONTENT_TYPES: Record<MediaKind, Record<string, string>> = {
  photo: { jpg: 'image/jpeg', png: 'image/png' },
  audio: { m4a: 'audio/mp4', mp4: 'audio/mp4', webm: 'audio/webm', wav: 'audio/wav' },
  video: { mp4: 'video/mp4', m4v: 'video/mp4', mov: 'video/quicktime', webm: 'video/webm' },
};

/** Reads the file's own header. Returns undefined when the format is not accepted for `kind`. */
export async function detectContentType(path: string, kind: MediaKind): Promise<string | undefined> {
  const fileType = await fileTypeFromFile(path);
  return fileType && CONTENT_TYPES[kind][fileType.ext];
}
