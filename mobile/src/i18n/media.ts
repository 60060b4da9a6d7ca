import { MAX_PHOTOS_PER_ITEM } from '@prepline/domain';
import { describeErrorCode } from './errors';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const REFUSAL_MESSAGES: Record<string, string> = {
  too_large: 'This file is too large for the server.',
  unsupported_media: 'The server could not read this file.',
  file_missing: 'The file is no longer on this phone.',
  not_found: 'Its vehicle is no longer available to you.',
};

export const mediaStrings = {
  kinds: { photo: 'Photo', audio: 'Voice note', video: 'Video' },
  queueTitle: 'Photos and recordings',
  waiting: 'Not sent yet',
  sent: 'Sent',
  notSent: 'Not sent',
  uploading: 'Uploading',
  formatPercentage: (fraction: number) => `${Math.round(fraction * 100)}%`,
  formatSize: (sizeBytes: number) =>
    sizeBytes < MEGABYTE ? `${Math.ceil(sizeBytes / KILOBYTE)} KB` : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`,
  describeRefusal: (code: string) => REFUSAL_MESSAGES[code] ?? describeErrorCode(code),
  discardTitle: 'Discard this file?',
  discardMessage: 'It will be deleted from this phone and cannot be brought back.',
  addPhoto: 'Add photo',
  photoLimit: `${MAX_PHOTOS_PER_ITEM} photos is the limit. Remove one to add another.`,
  formatPhotoPosition: (index: number, count: number) => `Photo ${index + 1} of ${count}`,
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  zoomHint: 'Pinch or double-tap to zoom',
  removePhoto: 'Remove photo',
  removePhotoTitle: 'Remove this photo?',
  removePhotoMessage: 'It will no longer be shown with this damage.',
  playAudio: 'Play voice note',
  pauseAudio: 'Pause voice note',
  playVideo: 'Play video',
  loadFailed: 'Could not load this. Check your signal and try again.',
  notArrived: 'This has not arrived from the phone that took it.',
};
