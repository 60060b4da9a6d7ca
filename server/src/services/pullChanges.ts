import type { Writable } from 'node:stream';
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
import { readAsMember } from './transactions';
import { getCachedSettings } from './workspaceState';

const VEHICLES_PER_CHUNK = 50;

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
    workspaceId: transaction.workspaceId,
    query(text, values) {
      const key = JSON.stringify([transaction.workspaceId, epoch, version, values]) + text;
      const result = caches.pullQueries.get(key) ?? transaction.query(text, values);
      caches.pullQueries.set(key, result, { noUpdateTTL: true });
      return result;
    },
  };
}

/** Requests vehicles in chunks, so that PostgreSQL serialises one while the previous one is compressed and sent. */
async function writeResponse(
  output: Writable,
  transaction: Transaction,
  envelope: Omit<PullResponse, 'vehicles'>,
  vehicleIds: string[],
): Promise<void> {
  const opening = `${JSON.stringify(envelope).slice(0, -1)},"vehicles":[`;
  // A single `end` lets the compression middleware skip a small response.
  if (vehicleIds.length <= VEHICLES_PER_CHUNK) {
    output.end(`${opening}${(await listVehicleDocuments(transaction, vehicleIds)).join()}]}`);
    return;
  }

  let separator = '';
  async function writeChunk(chunkIds: string[]): Promise<void> {
    const documents = await listVehicleDocuments(transaction, chunkIds);
    output.write(separator + documents.join());
    separator = ',';
  }
  output.write(opening);
  await Promise.all(splitIntoChunks(vehicleIds, VEHICLES_PER_CHUNK).map(writeChunk));
  output.end(']}');
}

/** Writes a `PullResponse` to `output` as JSON. */
export function pullChanges(
  dependencies: Dependencies,
  identity: Identity,
  cursor: string | undefined,
  output: Writable,
): Promise<void> {
  const pageSize = dependencies.config.PULL_PAGE_SIZE;

  return readAsMember(dependencies, identity, async (snapshot, { member, ...head }) => {
    const serverTime = new Date().toISOString();
    const { position, isReset } = resolveCursor(cursor, head, member);
    const followsChange = position.snapshotVersion > 0 && position.snapshotVersion < head.version;
    const transaction = followsChange ? shareQueries(dependencies, snapshot, head) : snapshot;
    const changedVehicles = isPositionCurrent(position, head)
      ? []
      : await listChangedVehicles(transaction, position, pageSize + 1, !isManager(member));
    const { vehicleIds, ...page } = createPullPage(changedVehicles, pageSize, position, head, member);
    const clockEntries = await listClockEntries(transaction, position, head, serverTime);
    const hasSettingsChanged = head.settingsVersion > position.snapshotVersion;

    const envelope = {
      ...page,
      isReset,
      serverTime,
      workspace: head.workspace,
      settings: hasSettingsChanged
        ? redactSettings(member, await getCachedSettings(dependencies, transaction, head))
        : undefined,
      clockEntries: clockEntries.filter((entry) => canViewClockEntry(member, entry)),
    };
    await writeResponse(output, transaction, envelope, vehicleIds);
  });
}
