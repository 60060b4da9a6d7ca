import {
  canViewClockEntry,
  createPullPage,
  getClockHistoryStart,
  isManager,
  isPositionCurrent,
  redactSettings,
  resolveCursor,
  type ClockEntry,
  type PullPosition,
  type SyncHead,
} from '@prepline/domain';
import type { Transaction } from '../core/database';
import { splitIntoChunks } from '../core/splitIntoChunks';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { listChangedClockEntries, listRecentClockEntries } from '../queries/clockEntries';
import { listChangedVehicles, listVehicleDocuments } from '../queries/vehicles';
import type { PullResponse } from '../schemas/sync';
import { requireCaller } from './transactions';
import { getCachedSettings } from './workspaceState';

const VEHICLES_PER_CHUNK = 50;

/** Receives a response as any number of `write` calls and one `end`. */
export interface TextOutput {
  write(text: string): void;
  end(text: string): void;
}

async function listClockEntries(
  transaction: Transaction,
  { snapshotVersion }: PullPosition,
  head: SyncHead,
  now: string,
): Promise<ClockEntry[]> {
  if (snapshotVersion === 0) return listRecentClockEntries(transaction, getClockHistoryStart(now));
  return snapshotVersion < head.version ? listChangedClockEntries(transaction, snapshotVersion) : [];
}

/** A change makes every phone of a workspace pull at once. Snapshots of one version are equal, so they share results. */
function shareQueries({ caches }: Dependencies, transaction: Transaction, { epoch, version }: SyncHead): Transaction {
  return {
    ...transaction,
    query(text, values) {
      const key = JSON.stringify([transaction.workspaceId, epoch, version, values]) + text;
      const result = caches.pullQueries.get(key) ?? transaction.query(text, values);
      caches.pullQueries.set(key, result, { noUpdateTTL: true });
      return result;
    },
  };
}

/** Reads a page from one snapshot. The documents of a page that exceeds one chunk are left to `writeDocuments`. */
async function readPage(dependencies: Dependencies, snapshot: Transaction, identity: Identity, cursor?: string) {
  const pageSize = dependencies.config.PULL_PAGE_SIZE;
  const { member, ...head } = await requireCaller(snapshot, identity);
  const serverTime = new Date().toISOString();
  const { position, isReset } = resolveCursor(cursor, head, member);
  const followsChange = position.snapshotVersion > 0 && position.snapshotVersion < head.version;
  const shareResults = (source: Transaction) => (followsChange ? shareQueries(dependencies, source, head) : source);
  const transaction = shareResults(snapshot);
  const [changedVehicles, clockEntries, settings] = await Promise.all([
    isPositionCurrent(position, head)
      ? []
      : listChangedVehicles(transaction, position, pageSize + 1, !isManager(member)),
    listClockEntries(transaction, position, head, serverTime),
    head.settingsVersion > position.snapshotVersion ? getCachedSettings(dependencies, transaction, head) : undefined,
  ]);
  const { vehicleIds, ...page } = createPullPage(changedVehicles, pageSize, position, head, member);

  const envelope: Omit<PullResponse, 'vehicles'> = {
    ...page,
    isReset,
    serverTime,
    workspace: head.workspace,
    settings: settings && redactSettings(member, settings),
    clockEntries: clockEntries.filter((entry) => canViewClockEntry(member, entry)),
  };
  const documents =
    vehicleIds.length > VEHICLES_PER_CHUNK ? undefined : await listVehicleDocuments(transaction, vehicleIds);
  // A chunk is read from a later snapshot, so it omits any vehicle that changed after this one.
  const readChunk = (chunkIds: string[]) =>
    dependencies.database.read(identity.workspaceId, (laterSnapshot) =>
      listVehicleDocuments(shareResults(laterSnapshot), chunkIds, { maxVersion: head.version }),
    );
  return { envelope, vehicleIds, documents, readChunk };
}

/**
 * Serialising vehicles is most of a large pull's cost, so chunks are read on several connections.
 * Returns the number of documents written.
 */
async function writeDocuments(
  vehicleIds: string[],
  readChunk: (chunkIds: string[]) => Promise<string[]>,
  output: TextOutput,
): Promise<number> {
  let documentCount = 0;
  async function writeChunk(chunkIds: string[]): Promise<void> {
    const documents = await readChunk(chunkIds);
    if (documents.length > 0) output.write((documentCount > 0 ? ',' : '') + documents.join());
    documentCount += documents.length;
  }
  await Promise.all(splitIntoChunks(vehicleIds, VEHICLES_PER_CHUNK).map(writeChunk));
  return documentCount;
}

/** Writes a `PullResponse` to `output` as JSON. */
export async function pullChanges(
  dependencies: Dependencies,
  identity: Identity,
  cursor: string | undefined,
  output: TextOutput,
): Promise<void> {
  const { envelope, vehicleIds, documents, readChunk } = await dependencies.database.readBatched(
    identity.workspaceId,
    (snapshot) => readPage(dependencies, snapshot, identity, cursor),
  );
  if (documents) return output.end(`{"vehicles":[${documents.join()}],${JSON.stringify(envelope).slice(1)}`);

  output.write('{"vehicles":[');
  const documentCount = await writeDocuments(vehicleIds, readChunk, output);
  // An omitted vehicle has a version beyond the cursor, so a later page holds it.
  const hasMore = envelope.hasMore || documentCount < vehicleIds.length;
  output.end(`],${JSON.stringify({ ...envelope, hasMore }).slice(1)}`);
}
