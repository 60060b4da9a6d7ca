import type { UploadRequest } from '@/device/capture/types';
import type { Adapters } from '@/device/types';
import { isDamageDraft } from '@/lib/damage/damageItems';
import type { QueuedMedia } from '@/types/media';
import { ApiError } from '../api/ApiError';
import { analyseDamage } from '../api/damage';
import { uploadMedia } from '../api/media';
import type { AuthorisedClient } from '../session/createAuthorisedClient';
import type { SyncEngine } from '../sync/createSyncEngine';
import type { Replica } from '../sync/openReplica';
import { findOwningItem } from './findOwningItem';
import type { MediaQueue } from './openMediaQueue';

export interface UploadDependencies {
  adapters: Adapters;
  api: AuthorisedClient;
  replica: Replica;
  syncEngine: SyncEngine;
  mediaQueue: MediaQueue;
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}

/**
 * Uploads one file, requests the analysis of a recording, then deletes the local copy. A refusal is recorded on the
 * entry; any other failure rejects, and every step is safe to repeat.
 */
export async function sendQueuedMedia(
  { adapters, api, replica, syncEngine, mediaQueue }: UploadDependencies,
  entry: QueuedMedia,
  options: Pick<UploadRequest, 'signal' | 'onProgress'>,
): Promise<void> {
  function findItem() {
    const { view } = replica.store.getState();
    return view ? findOwningItem(view, entry) : undefined;
  }

  function needsAnalysis(): boolean {
    const item = findItem();
    return entry.kind !== 'photo' && item !== undefined && isDamageDraft(item) && item.aiStatus === 'queued';
  }

  async function pullChanges(): Promise<void> {
    if (!(await syncEngine.sync())) throw new Error(`sync failed after uploading media ${entry.id}`);
  }

  async function requestAnalysis(): Promise<void> {
    const [outcome] = await Promise.allSettled([analyseDamage(api, [entry.id])]);
    await pullChanges();
    // Once the server has started or failed the analysis, the draft shows the outcome and offers Retry.
    if (outcome.status === 'rejected' && needsAnalysis()) throw outcome.reason;
  }

  try {
    if (!entry.isUploaded) {
      if ((await adapters.mediaFiles.findUri(entry.fileName)) === null)
        return await mediaQueue.update(entry.id, { refusalCode: 'file_missing' });
      await uploadMedia(api, adapters, { ...entry, vehicleId: findItem()?.vehicleId ?? entry.vehicleId }, options);
      await mediaQueue.update(entry.id, { isUploaded: true });
    }
    await pullChanges();
    if (needsAnalysis()) await requestAnalysis();
    await mediaQueue.remove([entry.id]);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await mediaQueue.update(entry.id, { refusalCode: error.code });
  }
}
