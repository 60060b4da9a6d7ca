import type { CapturedFile } from '@/device/capture/types';
import { useMemberServices } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { captureStrings } from '@/i18n/damage';
import { attachMedia } from '@/lib/damage/damageMedia';
import { CaptureLimitError } from '@/services/media/openMediaQueue';
import { showStorageFailure } from '@/stores/showStorageFailure';
import { showToast } from '@/stores/showToast';
import type { CaptureTarget } from '@/types/media';

export function showCaptureFailure(reason: keyof typeof captureStrings.failures): void {
  showToast({ tone: 'danger', message: captureStrings.failures[reason] });
}

/** Queues a file and adds it to its damage item. Resolves to whether it was saved; a failure is shown as a toast. */
export function useSaveCapture() {
  const { mediaQueue } = useMemberServices();
  const submitAction = useSubmitAction();

  return async function saveCapture(file: CapturedFile, target: CaptureTarget): Promise<boolean> {
    try {
      return await mediaQueue.add(file, target, (mediaId) => submitAction(attachMedia(target, mediaId, file.kind)));
    } catch (error) {
      if (error instanceof CaptureLimitError) showCaptureFailure(error.code);
      else showStorageFailure();
      return false;
    }
  };
}
