import { MAX_PUSH_BYTES, MAX_PUSH_OPERATIONS, type Operation, type RejectionCode } from '@prepline/domain';
import type { JsonStorage } from '../storage/createJsonStorage';

export const MAX_BATCH_BYTES = MAX_PUSH_BYTES - '{"operations":[]}'.length;

export interface OutboxEntry {
  /** The replay order, and the storage key. */
  sequence: number;
  operation: Operation;
  /** Of the addressed vehicle, so that the entry can still be described after the vehicle leaves the phone. */
  registration?: string;
  /** Present when the server refused the operation, which moves it to the "Not sent" list. */
  rejection?: { code: RejectionCode; existingId?: string };
}

export function isWaiting(entry: OutboxEntry): boolean {
  return entry.rejection === undefined;
}

export function listWaitingOperations(outbox: readonly OutboxEntry[]): Operation[] {
  return outbox.filter(isWaiting).map((entry) => entry.operation);
}

export async function loadOutbox(storage: JsonStorage): Promise<OutboxEntry[]> {
  const entries = await storage.readAll<OutboxEntry>();
  return [...entries.values()].sort((first, second) => first.sequence - second.sequence);
}

export function writeOutboxEntries(storage: JsonStorage, entries: readonly OutboxEntry[]): Promise<void> {
  return storage.write(entries.map((entry) => [String(entry.sequence), entry]));
}

export function removeOutboxEntries(storage: JsonStorage, entries: readonly OutboxEntry[]): Promise<void> {
  return storage.remove(entries.map((entry) => String(entry.sequence)));
}

/** Stores all of `entries` or none. iOS keeps a failed write in memory and persists it with the next successful one. */
export async function addOutboxEntries(storage: JsonStorage, entries: readonly OutboxEntry[]): Promise<void> {
  try {
    await writeOutboxEntries(storage, entries);
  } catch (error) {
    // The removal also takes effect in memory when it rejects.
    await Promise.allSettled([removeOutboxEntries(storage, entries)]);
    throw error;
  }
}

/** Includes the comma that separates operations in a batch. */
export function measureOperationBytes(operation: Operation): number {
  return new TextEncoder().encode(JSON.stringify(operation)).length + 1;
}

/** The longest prefix of `operations` that fits in one push. */
export function takeBatch(operations: readonly Operation[]): Operation[] {
  const batch: Operation[] = [];
  let byteCount = 0;
  for (const operation of operations.slice(0, MAX_PUSH_OPERATIONS)) {
    byteCount += measureOperationBytes(operation);
    if (byteCount > MAX_BATCH_BYTES) break;
    batch.push(operation);
  }
  return batch;
}
