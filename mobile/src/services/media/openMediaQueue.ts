import { MAX_MEDIA_BYTES } from '@prepline/domain';
import { createStore } from 'zustand/vanilla';
import { MAX_VIDEO_SECONDS } from '@/constants/capture';
import type { CapturedFile } from '@/device/capture/types';
import type { Adapters } from '@/device/types';
import type { CaptureTarget, QueuedMedia } from '@/types/media';
import type { JsonStorage } from '../storage/createJsonStorage';
import { createSerialQueue } from '../storage/createSerialQueue';
import type { ServerClock } from '../sync/openServerClock';

// A camera that stops at the limit still overshoots it by some frames.
const MAX_VIDEO_MS = (MAX_VIDEO_SECONDS + 2) * 1000;

export class CaptureLimitError extends Error {
  constructor(
    readonly code: 'too_long' | 'too_large',
    message: string,
  ) {
    super(message);
  }
}

export type MediaQueue = Awaited<ReturnType<typeof openMediaQueue>>;

/** Android camera apps may ignore the requested duration, so the limits are checked after capture. */
function checkLimits({ kind, durationMs = 0 }: CapturedFile, sizeBytes: number): void {
  if (durationMs > MAX_VIDEO_MS)
    throw new CaptureLimitError('too_long', `durationMs must be at most ${MAX_VIDEO_MS}, received ${durationMs}`);
  if (sizeBytes > MAX_MEDIA_BYTES[kind])
    throw new CaptureLimitError(
      'too_large',
      `sizeBytes must be at most ${MAX_MEDIA_BYTES[kind]}, received ${sizeBytes}`,
    );
}

/** One member's captured files that the server does not have yet, oldest first. */
export async function openMediaQueue(adapters: Adapters, durableStorage: JsonStorage, clock: ServerClock) {
  const storage = durableStorage.createScope('media-queue');
  const storedEntries = [...(await storage.readAll<QueuedMedia>()).values()];
  const store = createStore<{ entries: readonly QueuedMedia[] }>(() => ({
    entries: storedEntries.sort((first, second) => first.createdAt.localeCompare(second.createdAt)),
  }));
  const enqueueTask = createSerialQueue();
  const findEntry = (mediaId: string) => store.getState().entries.find((entry) => entry.id === mediaId);

  // The file goes first: an interruption then leaves an entry that the user can see, not a hidden file.
  async function deleteEntry({ id, fileName }: QueuedMedia): Promise<void> {
    await adapters.mediaFiles.delete(fileName);
    await storage.remove([id]);
  }

  return {
    store,
    findEntry,

    /** Keeps `file` if `attach`, which adds its id to the damage item, resolves to true. Resolves to that result. */
    async add(file: CapturedFile, target: CaptureTarget, attach: (mediaId: string) => Promise<boolean>) {
      const { kind, contentType } = file;
      const id = adapters.createId();
      const fileName = id + file.extension;
      const sizeBytes = await adapters.mediaFiles.store(file.uri, fileName);
      const entry = {
        ...target,
        id,
        kind,
        contentType,
        fileName,
        sizeBytes,
        createdAt: clock.getNow(),
        isUploaded: false,
      };
      let isAttached = false;
      try {
        checkLimits(file, sizeBytes);
        await storage.write([[id, entry]]);
        isAttached = await attach(id);
        return isAttached;
      } finally {
        if (isAttached) store.setState(({ entries }) => ({ entries: [...entries, entry] }));
        else await deleteEntry(entry);
      }
    },

    /** Does nothing when the entry has been removed meanwhile. */
    update: (mediaId: string, fields: Partial<Pick<QueuedMedia, 'isUploaded' | 'refusalCode'>>) =>
      enqueueTask(async () => {
        const entry = findEntry(mediaId);
        if (!entry) return;
        const updatedEntry = { ...entry, ...fields };
        await storage.write([[mediaId, updatedEntry]]);
        store.setState(({ entries }) => ({
          entries: entries.map((other) => (other === entry ? updatedEntry : other)),
        }));
      }),

    /** Deletes the files and their entries. Ids that are not queued are ignored. */
    remove: (mediaIds: readonly string[]) =>
      enqueueTask(async () => {
        await Promise.all(
          store
            .getState()
            .entries.filter(({ id }) => mediaIds.includes(id))
            .map(deleteEntry),
        );
        store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => !mediaIds.includes(id)) }));
      }),
  };
}
