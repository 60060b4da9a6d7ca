import type { MediaKind } from '@prepline/domain';
import { useEffect, useState } from 'react';
import type { CapturePermission } from '@/device/capture/types';
import { useAdapters } from '@/hooks/useServices';

const REQUIRED_PERMISSIONS: Record<MediaKind, CapturePermission[]> = {
  photo: ['camera'],
  audio: ['microphone'],
  video: ['camera', 'microphone'],
};

/** Checks again whenever the app returns to the foreground, which is how the user comes back from Settings. */
export function useCapturePermissions(kind: MediaKind) {
  const { capturePermissions, lifecycle } = useAdapters();
  const [deniedPermission, setDeniedPermission] = useState<CapturePermission>();
  const permissions = REQUIRED_PERMISSIONS[kind];

  useEffect(() => {
    function checkPermissions(): void {
      void Promise.all(permissions.map((permission) => capturePermissions.isBlocked(permission))).then((blockedFlags) =>
        setDeniedPermission(permissions.find((_, index) => blockedFlags[index])),
      );
    }
    checkPermissions();
    return lifecycle.subscribeToForeground((isForeground) => isForeground && checkPermissions());
  }, [capturePermissions, lifecycle, permissions]);

  /** Prompts where needed. Resolves to the first permission that is refused, if any. */
  async function requestPermissions(): Promise<CapturePermission | undefined> {
    for (const permission of permissions) {
      if (await capturePermissions.request(permission)) continue;
      setDeniedPermission(permission);
      return permission;
    }
    return undefined;
  }

  return { deniedPermission, requestPermissions };
}
