import { useState } from 'react';
import type { CameraMode, CapturePermission } from '@/device/capture/types';
import { useAdapters, useMemberServices } from '@/hooks/useServices';
import { openCamera } from '@/services/media/pendingCapture';
import { StorageWriteError } from '@/services/storage/createJsonStorage';
import { showStorageFailure } from '@/stores/showStorageFailure';
import type { CaptureTarget } from '@/types/media';
import { useCapturePermissions } from './useCapturePermissions';
import { showCaptureFailure, useSaveCapture } from './useSaveCapture';

interface CaptureCallbacks {
  onSaved?: () => void;
  onDenied?: (permission: CapturePermission) => void;
}

export function useCameraCapture(mode: CameraMode, target: CaptureTarget, { onSaved, onDenied }: CaptureCallbacks) {
  const { camera } = useAdapters();
  const { storage } = useMemberServices();
  const { deniedPermission, requestPermissions } = useCapturePermissions(mode);
  const saveCapture = useSaveCapture();
  const [isCapturing, setIsCapturing] = useState(false);

  async function startCapture(): Promise<void> {
    setIsCapturing(true);
    try {
      const refusedPermission = await requestPermissions();
      if (refusedPermission) return onDenied?.(refusedPermission);
      const file = await openCamera(camera, storage.durable, mode, target);
      if (file && (await saveCapture(file, target))) onSaved?.();
    } catch (error) {
      if (error instanceof StorageWriteError) showStorageFailure();
      else showCaptureFailure('camera');
    } finally {
      setIsCapturing(false);
    }
  }

  return { deniedPermission, isCapturing, startCapture };
}
