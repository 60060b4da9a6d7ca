import type { Adapters } from '@/device/types';
import type { Identity } from '@/types/api';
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

  return {
    identity,
    api,
    storage,
    clock,
    replica,
    syncEngine,
    /** Starts the work that runs while the app has views, and returns the function that stops it. */
    startForegroundWork: () => startForegroundSync(adapters, api, replica, syncEngine),
    /** Sends and fetches everything once. Resolves to whether it succeeded. */
    syncOnce: () => syncEngine.sync(),
    async close() {
      api.close();
      await replica.close();
    },
  };
}
