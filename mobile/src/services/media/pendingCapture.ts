import type { Camera, CameraMode, CapturedFile } from '@/device/capture/types';
import type { CaptureTarget } from '@/types/media';
import type { JsonStorage } from '../storage/createJsonStorage';

const PENDING_CAPTURE_KEY = 'pending-capture';

/** Stores `target` while the camera is open, because Android may destroy the app behind it. */
export async function openCamera(
  camera: Camera,
  storage: JsonStorage,
  mode: CameraMode,
  target: CaptureTarget,
): Promise<CapturedFile | null> {
  await storage.write([[PENDING_CAPTURE_KEY, target]]);
  try {
    return await camera.capture(mode);
  } finally {
    await storage.remove([PENDING_CAPTURE_KEY]);
  }
}

/** The capture whose `openCamera` call never returned, if the camera kept it. */
export async function recoverCapture(camera: Camera, storage: JsonStorage) {
  const target = await storage.read<CaptureTarget>(PENDING_CAPTURE_KEY);
  if (!target) return null;
  await storage.remove([PENDING_CAPTURE_KEY]);
  const file = await camera.takePendingCapture();
  return file && { file, target };
}
