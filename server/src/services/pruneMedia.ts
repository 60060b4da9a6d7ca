import { subDays } from 'date-fns';
import type { Dependencies } from '../dependencies';
import { listMediaStorageKeys, listOrphanedMedia } from '../queries/media';
import type { VersionedTransaction } from '../queries/recordTable';
import { listVehicles, saveVehicles } from '../queries/vehicles';
import { listWorkspaceIds, notifyChange } from '../queries/workspaces';
import { writeAsSystem } from './transactions';
import { getThumbnailKey } from './viewMedia';

/** Long, because an offline phone may still confirm a draft that someone else discarded. */
const ORPHAN_RETENTION_DAYS = 30;
/** A younger file may belong to an upload that is still in progress. */
const STRAY_FILE_RETENTION_DAYS = 1;

async function deleteOrphanedRecords(transaction: VersionedTransaction, cutoff: Date): Promise<void> {
  const orphans = await listOrphanedMedia(transaction, cutoff);
  if (orphans.length === 0) return;
  const orphanIds = new Set(orphans.map((media) => media.id));
  const vehicleIds = orphans.map((media) => media.vehicleId);
  const vehicles = await listVehicles(transaction, vehicleIds);
  await saveVehicles(
    transaction,
    vehicles,
    vehicles.map((vehicle) => ({ ...vehicle, media: vehicle.media.filter(({ id }) => !orphanIds.has(id)) })),
  );
  notifyChange(transaction);
}

async function deleteStrayFiles({ database, mediaStorage }: Dependencies, workspaceId: string, cutoff: Date) {
  const recordedKeys = await database.read(workspaceId, listMediaStorageKeys);
  const keptKeys = new Set(recordedKeys.flatMap((storageKey) => [storageKey, getThumbnailKey(storageKey)]));
  for (const storageKey of await mediaStorage.listStorageKeys(workspaceId, cutoff)) {
    if (!keptKeys.has(storageKey)) await mediaStorage.deleteFile(storageKey);
  }
}

/** Visits only the workspaces in the database, so that a worker given the wrong database deletes no media. */
export async function pruneMedia(dependencies: Dependencies, now: Date): Promise<void> {
  const strayFileCutoff = subDays(now, STRAY_FILE_RETENTION_DAYS);
  for (const workspaceId of await listWorkspaceIds(dependencies.database.pool)) {
    await writeAsSystem(dependencies, workspaceId, (transaction) =>
      deleteOrphanedRecords(transaction, subDays(now, ORPHAN_RETENTION_DAYS)),
    );
    await deleteStrayFiles(dependencies, workspaceId, strayFileCutoff);
  }
  await dependencies.mediaStorage.deleteTemporaryFiles(strayFileCutoff);
}
