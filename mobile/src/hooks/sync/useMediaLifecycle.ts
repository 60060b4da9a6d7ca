import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { showCaptureFailure, useSaveCapture } from '@/hooks/damage/useSaveCapture';
import { useMemberServices, useServices } from '@/hooks/useServices';
import { captureStrings } from '@/i18n/damage';
import { getDamagePath } from '@/lib/damage/damageItems';
import { recoverCapture } from '@/services/media/pendingCapture';
import { showToast } from '@/stores/showToast';

/** Reopens the draft of a capture that outlived the app, and clears cached photos when the session ends. */
export function useMediaLifecycle(hasWorkspace: boolean): void {
  const { adapters, sessionStore } = useServices();
  const { storage } = useMemberServices();
  const saveCapture = useSaveCapture();

  const resumeCapture = useEffectEvent(async () => {
    const capture = await recoverCapture(adapters.camera, storage.durable);
    if (!capture || !(await saveCapture(capture.file, capture.target))) return;
    router.navigate(getDamagePath(capture.target.vehicleId, capture.target.itemId));
    showToast({ message: captureStrings.recovered });
  });

  useEffect(() => {
    if (hasWorkspace) resumeCapture().catch(() => showCaptureFailure('camera'));
  }, [hasWorkspace]);

  useEffect(
    () => sessionStore.subscribe(({ status }) => status === 'signed_out' && void adapters.clearImageCache()),
    [adapters, sessionStore],
  );
}
