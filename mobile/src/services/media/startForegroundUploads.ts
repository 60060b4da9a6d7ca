import type { MediaUploader } from './createMediaUploader';
import type { UploadDependencies } from './sendQueuedMedia';

/** Decides when to upload while the app has views. Returns the function that stops it. */
export function startForegroundUploads(
  { adapters: { lifecycle }, replica, syncEngine, mediaQueue }: UploadDependencies,
  uploader: MediaUploader,
): () => void {
  const uploadDue = () => void uploader.uploadDue();
  const uploadAll = () => void uploader.uploadAll();
  const unsubscribers = [
    mediaQueue.store.subscribe(uploadDue),
    replica.store.subscribe((state, previous) => state.outbox.length < previous.outbox.length && uploadDue()),
    syncEngine.store.subscribe((status, previous) => previous.failure && !status.failure && uploadAll()),
    lifecycle.subscribeToNetworkChange(uploadAll),
    lifecycle.subscribeToForeground((isForeground) => isForeground && uploadAll()),
  ];
  uploadDue();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
