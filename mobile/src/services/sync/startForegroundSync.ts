import type { CoreAdapters } from '@/device/types';
import type { AuthorisedClient } from '../session/createAuthorisedClient';
import type { SyncEngine, SyncStatus } from './createSyncEngine';
import { getRetryDelayMs } from './getRetryDelayMs';
import { openEventStream } from './openEventStream';
import type { Replica, ReplicaState } from './openReplica';
import { isWaiting } from './outbox';

const POLL_INTERVAL_MS = 15_000;

function countWaitingEntries(state: ReplicaState): number {
  return state.outbox.filter(isWaiting).length;
}

/** Decides when to sync while the app has views. Returns the function that stops it. */
export function startForegroundSync(
  { network, lifecycle }: CoreAdapters,
  api: AuthorisedClient,
  replica: Replica,
  engine: SyncEngine,
): () => void {
  let closeStream: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStreamConnected = false;
  let failureCount = 0;

  const requestSync = () => void engine.sync();

  function scheduleNextSync({ isSyncing, failure }: SyncStatus): void {
    clearTimeout(timer);
    if (isSyncing || !closeStream) return;
    failureCount = failure ? failureCount + 1 : 0;
    if (failure) timer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    else if (!isStreamConnected) timer = setTimeout(requestSync, POLL_INTERVAL_MS);
  }

  function suspendSync(): void {
    clearTimeout(timer);
    closeStream?.();
    closeStream = undefined;
    isStreamConnected = false;
  }

  function restartSync(): void {
    suspendSync();
    failureCount = 0;
    closeStream = openEventStream(network, api, {
      onChange: requestSync,
      // Connecting may follow missed events, and disconnecting starts the polling fallback.
      onConnectionChange(isConnected) {
        isStreamConnected = isConnected;
        requestSync();
      },
    });
    requestSync();
  }

  const unsubscribers = [
    engine.store.subscribe(scheduleNextSync),
    replica.store.subscribe(
      (state, previous) => countWaitingEntries(state) > countWaitingEntries(previous) && requestSync(),
    ),
    lifecycle.subscribeToNetworkChange(() => closeStream && restartSync()),
    lifecycle.subscribeToForeground((isForeground) => (isForeground ? restartSync() : suspendSync())),
  ];
  restartSync();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    suspendSync();
  };
}
