import {
  applyOperations,
  createOperations,
  getLater,
  parsePath,
  type Action,
  type Operation,
  type RejectionCode,
  type WorkspaceState,
} from '@prepline/domain';
import { createStore } from 'zustand/vanilla';
import type { PullResponse, PushResult } from '@/types/api';
import { StorageWriteError } from '../storage/createJsonStorage';
import { createSerialQueue } from '../storage/createSerialQueue';
import type { MemberStorage } from '../storage/layout';
import { loadConfirmedState, storePulledPage, type ConfirmedState } from './confirmedState';
import { mergePageIntoView } from './mergePageIntoView';
import type { ServerClock } from './openServerClock';
import {
  addOutboxEntries,
  isWaiting,
  listWaitingOperations,
  loadOutbox,
  MAX_BATCH_BYTES,
  measureOperationBytes,
  removeOutboxEntries,
  takeBatch,
  writeOutboxEntries,
  type OutboxEntry,
} from './outbox';

export interface ReplicaState {
  confirmed: ConfirmedState | null;
  outbox: readonly OutboxEntry[];
  /** What screens show: `confirmed` with the waiting operations replayed over it. Null before the first pull. */
  view: WorkspaceState | null;
}

export type SubmitResult = { ok: true } | { ok: false; code: RejectionCode | 'storage_failed'; existingId?: string };

interface ReplicaOptions {
  storage: MemberStorage;
  clock: ServerClock;
  uid: string;
  createId: () => string;
}

export type Replica = Awaited<ReturnType<typeof openReplica>>;

/** The phone's copy of the workspace. It owns the confirmed state and the outbox, in memory and in storage. */
export async function openReplica({ storage, clock, uid, createId }: ReplicaOptions) {
  const confirmedStorage = storage.cache.createScope('confirmed');
  const outboxStorage = storage.durable.createScope('outbox');
  const store = createStore<ReplicaState>(() => ({ confirmed: null, outbox: [], view: null }));
  const enqueueTask = createSerialQueue();
  // Neither set is stored: after a restart, an accepted operation is resent and answered from the server's record.
  const acceptedIds = new Set<string>();
  const unstoredEntries = new Set<OutboxEntry>();
  let isClosed = false;

  /** Never decreases within the outbox, even when the device clock is set back. */
  function getTimestamp(outbox: readonly OutboxEntry[]): string {
    return getLater(clock.getNow(), outbox.findLast(isWaiting)?.operation.createdAt ?? '');
  }

  function publishState(outbox: readonly OutboxEntry[], confirmed = store.getState().confirmed): void {
    const operations = listWaitingOperations(outbox);
    const view = confirmed && applyOperations(confirmed, operations, { uid, now: getTimestamp(outbox) }).state;
    store.setState({ confirmed, outbox, view });
  }

  function publishPage(page: PullResponse, confirmed: ConfirmedState): void {
    const { outbox, view, confirmed: previous } = store.getState();
    if (!view || !previous) return publishState(outbox, confirmed);
    const changedVehicleIds = [...page.vehicles.map(({ id }) => id), ...page.removedVehicleIds];
    const merge = { changedVehicleIds, previous, confirmed, operations: listWaitingOperations(outbox) };
    store.setState({ confirmed, view: mergePageIntoView(view, merge, { uid, now: getTimestamp(outbox) }) });
  }

  function omitEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const omittedEntries = new Set(entries);
    return store.getState().outbox.filter((entry) => !omittedEntries.has(entry));
  }

  /** Overwrites entries under their own keys, so that an interruption can neither lose nor double one. */
  async function replaceEntries(entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await writeOutboxEntries(outboxStorage, entries);
    const replacements = new Map(entries.map((entry) => [entry.sequence, entry]));
    publishState(store.getState().outbox.map((entry) => replacements.get(entry.sequence) ?? entry));
  }

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return isClosed ? Promise.reject(new Error('the replica is closed')) : enqueueTask(write);
  }

  async function storeNewEntries(entries: OutboxEntry[]): Promise<SubmitResult> {
    for (const entry of entries) unstoredEntries.add(entry);
    try {
      await enqueueWrite(() => addOutboxEntries(outboxStorage, entries));
      return { ok: true };
    } catch (error) {
      publishState(omitEntries(entries));
      if (!(error instanceof StorageWriteError)) throw error;
      return { ok: false, code: 'storage_failed' };
    } finally {
      for (const entry of entries) unstoredEntries.delete(entry);
    }
  }

  const [initialConfirmed, initialOutbox] = await Promise.all([
    loadConfirmedState(confirmedStorage),
    loadOutbox(outboxStorage),
  ]);
  let lastSequence = initialOutbox.at(-1)?.sequence ?? 0;
  publishState(initialOutbox, initialConfirmed);

  return {
    store,

    /**
     * Applies all of an action's operations or none. The view changes synchronously, within the tap's frame; the
     * promise resolves once the operations are stored, and a failed write withdraws them.
     */
    async submit(action: Action): Promise<SubmitResult> {
      const { view, outbox } = store.getState();
      if (!view) throw new Error('submit requires a completed first page of the pull');
      const now = getTimestamp(outbox);
      const operations = createOperations(action, { state: view, uid, now, createId });
      const { state, outcomes } = applyOperations(view, operations, { uid, now });
      const rejection = outcomes.find((outcome) => !outcome.ok);
      if (rejection) return rejection;
      if (operations.some((operation) => measureOperationBytes(operation) > MAX_BATCH_BYTES))
        return { ok: false, code: 'invalid_operation' };

      const entries = operations.map((operation) => ({
        sequence: ++lastSequence,
        operation,
        registration: state.vehicles.get(parsePath(operation.path)?.rootId ?? '')?.registration,
      }));
      const result = storeNewEntries(entries);
      store.setState({ view: state, outbox: [...outbox, ...entries] });
      return result;
    },

    /** Waits for queued writes, because an operation is sent only after it is stored. */
    getNextBatch: (): Promise<Operation[]> =>
      enqueueTask(async () => {
        const storedEntries = store
          .getState()
          .outbox.filter((entry) => isWaiting(entry) && !unstoredEntries.has(entry));
        return takeBatch(
          storedEntries.map((entry) => entry.operation).filter((operation) => !acceptedIds.has(operation.id)),
        );
      }),

    recordResults: (results: readonly PushResult[]) =>
      enqueueWrite(async () => {
        const entriesById = new Map(store.getState().outbox.map((entry) => [entry.operation.id, entry]));
        const rejectedEntries: OutboxEntry[] = [];
        for (const { id, status, code = 'invalid_operation', existingId } of results) {
          const entry = entriesById.get(id);
          if (status === 200) acceptedIds.add(id);
          else if (entry) rejectedEntries.push({ ...entry, rejection: { code, existingId } });
        }
        await replaceEntries(rejectedEntries);
      }),

    /** Accepted operations leave the outbox with the last page, which is when their effects are confirmed. */
    applyPage: (page: PullResponse) =>
      enqueueWrite(async () => {
        const confirmed = await storePulledPage(confirmedStorage, store.getState().confirmed, page);
        const settledEntries = page.hasMore
          ? []
          : store.getState().outbox.filter((entry) => acceptedIds.has(entry.operation.id));
        await removeOutboxEntries(outboxStorage, settledEntries);
        for (const entry of settledEntries) acceptedIds.delete(entry.operation.id);
        if (settledEntries.length > 0) publishState(omitEntries(settledEntries), confirmed);
        else publishPage(page, confirmed);
      }),

    /** Returns rejected entries to the outbox under new operation ids, since the server remembers the old ones. */
    resend: (entries: readonly OutboxEntry[]) =>
      enqueueWrite(async () => {
        const rejectedSequences = new Set(
          store
            .getState()
            .outbox.filter((entry) => !isWaiting(entry))
            .map((entry) => entry.sequence),
        );
        const rejectedEntries = entries.filter((entry) => rejectedSequences.has(entry.sequence));
        await replaceEntries(
          rejectedEntries.map((entry) => ({
            ...entry,
            rejection: undefined,
            operation: { ...entry.operation, id: createId() },
          })),
        );
      }),

    discard: (entries: readonly OutboxEntry[]) =>
      enqueueWrite(async () => {
        const currentEntries = entries.filter((entry) => store.getState().outbox.includes(entry));
        await removeOutboxEntries(outboxStorage, currentEntries);
        publishState(omitEntries(currentEntries));
      }),

    /** Resolves when queued writes have finished; later ones are refused. */
    close(): Promise<void> {
      isClosed = true;
      return enqueueTask(() => Promise.resolve());
    },
  };
}
