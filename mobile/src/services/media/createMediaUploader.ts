import { mediaKindSchema, type MediaKind } from '@prepline/domain';
import { createStore } from 'zustand/vanilla';
import type { QueuedMedia } from '@/types/media';
import { createSerialQueue } from '../storage/createSerialQueue';
import { isAwaitingDraft } from './findOwningItem';
import { sendQueuedMedia, type UploadDependencies } from './sendQueuedMedia';

const FIRST_RETRY_DELAY_MS = 2000;
// Longer than the sync limit, because each attempt can resend hundreds of megabytes.
const MAX_RETRY_DELAY_MS = 300_000;

export type MediaUploader = ReturnType<typeof createMediaUploader>;

/** Sends the media queue. Each kind has its own serial queue, so a slow video delays no photo or voice note. */
export function createMediaUploader(dependencies: UploadDependencies) {
  const { mediaQueue, replica } = dependencies;
  /** The sent fraction of each running upload, by media id. */
  const progressStore = createStore<Partial<Record<string, number>>>(() => ({}));
  const kindQueues = mediaKindSchema.options.map((kind) => ({ kind, enqueueTask: createSerialQueue() }));
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const abortControllers = new Set<AbortController>();
  let isClosed = false;

  function isDue(entry: QueuedMedia): boolean {
    return (
      !isClosed && !entry.refusalCode && !retryTimers.has(entry.id) && !isAwaitingDraft(replica.store.getState(), entry)
    );
  }

  function scheduleRetry(mediaId: string): void {
    const failureCount = failureCounts.get(mediaId) ?? 0;
    failureCounts.set(mediaId, failureCount + 1);
    function retryUpload(): void {
      retryTimers.delete(mediaId);
      void uploadDue();
    }
    retryTimers.set(
      mediaId,
      setTimeout(retryUpload, Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS)),
    );
  }

  function cancelRetries(): void {
    for (const timer of retryTimers.values()) clearTimeout(timer);
    retryTimers.clear();
    failureCounts.clear();
  }

  async function attemptUpload(entry: QueuedMedia): Promise<void> {
    const controller = new AbortController();
    const unsubscribe = mediaQueue.store.subscribe(() => mediaQueue.findEntry(entry.id) ?? controller.abort());
    const onProgress = (fraction: number) => progressStore.setState({ [entry.id]: fraction });
    abortControllers.add(controller);
    try {
      await sendQueuedMedia(dependencies, entry, { signal: controller.signal, onProgress });
    } catch {
      if (!controller.signal.aborted) scheduleRetry(entry.id);
    } finally {
      unsubscribe();
      abortControllers.delete(controller);
      progressStore.setState(({ [entry.id]: _fraction, ...otherFractions }) => otherFractions, true);
    }
  }

  async function uploadKind(kind: MediaKind): Promise<void> {
    for (;;) {
      const entry = mediaQueue.store
        .getState()
        .entries.find((candidate) => candidate.kind === kind && isDue(candidate));
      if (!entry) return;
      await attemptUpload(entry);
    }
  }

  async function uploadDue(): Promise<void> {
    await Promise.all(kindQueues.map(({ kind, enqueueTask }) => enqueueTask(() => uploadKind(kind))));
  }

  return {
    progressStore,
    /** Attempts every file that is not waiting for its draft, a retry delay or the user. Never rejects. */
    uploadDue,
    /** Skips the retry delays too. Resolves to whether no attempt failed. */
    async uploadAll(): Promise<boolean> {
      cancelRetries();
      await uploadDue();
      return retryTimers.size === 0;
    },
    close(): void {
      isClosed = true;
      cancelRetries();
      for (const controller of abortControllers) controller.abort();
    },
  };
}
