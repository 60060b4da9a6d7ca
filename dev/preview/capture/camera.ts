import { MAX_PHOTO_EDGE_PIXELS, PHOTO_QUALITY } from '@/constants/capture';
import type { Camera, CapturedFile, CapturePermissions } from '@/device/capture/types';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function compressPhoto(file: File): Promise<CapturedFile> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return { kind: 'photo', uri: URL.createObjectURL(blob), contentType: blob.type, extension: '.jpg' };
}

async function describeVideo(file: File): Promise<CapturedFile> {
  const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(file) });
  await new Promise((resolve) => (video.onloadedmetadata = video.onerror = resolve));
  return {
    kind: 'video',
    uri: video.src,
    contentType: file.type,
    extension: file.name.slice(file.name.lastIndexOf('.')),
    durationMs: Number.isFinite(video.duration) ? video.duration * 1000 : undefined,
  };
}

export const camera: Camera = {
  async capture(mode) {
    const file = await chooseFile(mode === 'photo' ? 'image/*' : 'video/*');
    if (!file) return null;
    return mode === 'photo' ? compressPhoto(file) : describeVideo(file);
  },
  takePendingCapture: () => Promise.resolve(null),
};

const isBlocked: CapturePermissions['isBlocked'] = async (name) =>
  (await navigator.permissions.query({ name })).state === 'denied';

export const capturePermissions: CapturePermissions = {
  isBlocked,
  async request(permission) {
    // A file input needs no permission, so only blocking the camera in the browser refuses it.
    if (permission === 'camera') return !(await isBlocked(permission));
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      for (const track of stream.getTracks()) track.stop();
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
      throw error;
    }
  },
};
