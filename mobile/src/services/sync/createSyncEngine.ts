import { createStore } from 'zustand/vanilla';
import { hasStatus } from '../api/ApiError';
import type { HttpClient } from '../api/createHttpClient';
import { pullChanges, pushOperations } from '../api/sync';
import { StorageWriteError } from '../storage/createJsonStorage';
import type { Replica } from './openReplica';
import type { ServerClock } from './openServerClock';

export type SyncFailure = 'offline' | 'server' | 'storage';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest cycle failed; null after a success. */
  failure: SyncFailure | null;
  error: unknown;
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageWriteError) return 'storage';
  return hasStatus(error, 0) ? 'offline' : 'server';
}

export function createSyncEngine(api: HttpClient, replica: Replica, clock: ServerClock) {
  const store = createStore<SyncStatus>(() => ({ isSyncing: false, failure: null, error: null }));
  let runningCycles: Promise<boolean> | undefined;
  let isCycleRequested = false;

  async function pushOutbox(): Promise<void> {
    for (;;) {
      const operations = await replica.getNextBatch();
      if (operations.length === 0) return;
      const { results } = await clock.measureRequest(() => pushOperations(api, { operations }));
      await replica.recordResults(results);
    }
  }

  async function pullPages(): Promise<void> {
    for (;;) {
      const cursor = replica.store.getState().confirmed?.checkpoint.cursor;
      const page = await clock.measureRequest(() => pullChanges(api, cursor));
      await replica.applyPage(page);
      if (!page.hasMore) return;
    }
  }

  async function runCycles(): Promise<boolean> {
    store.setState({ isSyncing: true });
    try {
      while (isCycleRequested) {
        isCycleRequested = false;
        await pushOutbox();
        await pullPages();
      }
      runningCycles = undefined;
      store.setState({ isSyncing: false, failure: null, error: null });
      return true;
    } catch (error) {
      runningCycles = undefined;
      store.setState({ isSyncing: false, failure: classifyFailure(error), error });
      return false;
    }
  }

  return {
    store,
    /** Pushes, then pulls. One cycle runs at a time; calls made during it share one further cycle. Never rejects. */
    sync(): Promise<boolean> {
      isCycleRequested = true;
      return (runningCycles ??= runCycles());
    },
  };
}
