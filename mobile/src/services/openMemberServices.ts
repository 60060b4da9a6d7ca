import type { Adapters } from '@/device/types';
import type { Identity } from '@/types/api';
import { openInbox } from './inbox/openInbox';
import { createMediaUploader } from './media/createMediaUploader';
import { openMediaQueue } from './media/openMediaQueue';
import { startForegroundUploads } from './media/startForegroundUploads';
import type { AuthorisedClient } from './session/createAuthorisedClient';
import type { MemberStorage } from './storage/layout';
import { createSyncEngine } from './sync/createSyncEngine';
import { openReplica } from './sync/openReplica';
import { openServerClock } from './sync/openServerClock';
import { startForegroundSync } from './sync/startForegroundSync';

export type MemberServices = Awaited<ReturnType<typeof openMemberServices>>;

/** The services of one signed-in member. Nothing in them is shared with the next member of the phone. */
export async function openMemberServices(
  adapters: Adapters,
  api: AuthorisedClient,
  storage: MemberStorage,
  identity: Identity,
) {
  const clock = await openServerClock(storage.durable, adapters.getDeviceTimeMs);
  const replica = await openReplica({ storage, clock, uid: identity.uid, createId: adapters.createId });
  const syncEngine = createSyncEngine(api, replica, clock);
  const mediaQueue = await openMediaQueue(adapters, storage.durable, clock);
  const inbox = await openInbox(storage.durable, identity.uid);
  const uploadDependencies = { adapters, api, replica, syncEngine, mediaQueue };
  const mediaUploader = createMediaUploader(uploadDependencies);

  return {
    identity,
    api,
    storage,
    clock,
    replica,
    syncEngine,
    inbox,
    mediaQueue,
    mediaUploader,
    /** Starts the work that runs while the app has views, and returns the function that stops it. */
    startForegroundWork() {
      const stopSync = startForegroundSync(adapters, api, replica, syncEngine);
      const stopUploads = startForegroundUploads(uploadDependencies, mediaUploader);
      return () => {
        stopUploads();
        stopSync();
      };
    },
    /** Sends and fetches everything once. Resolves to whether it succeeded. */
    syncOnce: async () => (await syncEngine.sync()) && mediaUploader.uploadAll(),
    async close() {
      api.close();
      mediaUploader.close();
      await replica.close();
    },
  };
}
