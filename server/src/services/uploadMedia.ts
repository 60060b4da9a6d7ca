import { join } from 'node:path';
import { isWriteAccepted, type Media, type Vehicle } from '@prepline/domain';
import { HttpError } from '../core/HttpError';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../queries/accounts';
import { findMedia } from '../queries/media';
import { saveVehicles } from '../queries/vehicles';
import { notifyChange } from '../queries/workspaces';
import { inspectUpload } from './inspectUpload';
import { requireVisibleVehicle } from './requireVisibleVehicle';
import { getCaller, writeAsMember } from './transactions';
import { getThumbnailKey } from './viewMedia';

export type UploadFields = Pick<Media, 'id' | 'vehicleId' | 'kind'>;

/** A file counts as created when the damage item that holds it was, since it may have waited offline. */
function requireWriteAccepted({ workspace }: Caller, vehicle: Vehicle, mediaId: string, now: string): void {
  const items = vehicle.damageItems.filter((item) => item.mediaIds.includes(mediaId));
  const creationTimes = [now, ...items.map((item) => item.createdAt)];
  if (!creationTimes.some((createdAt) => isWriteAccepted(workspace, createdAt, now)))
    throw new HttpError(403, 'read_only', `the trial ended at ${workspace.trialEndsAt}`);
}

async function saveUpload(dependencies: Dependencies, identity: Identity, fields: UploadFields, path: string) {
  const { mediaStorage, logger } = dependencies;
  const { thumbnailPath, ...details } = await inspectUpload(path, fields.kind, logger);

  // The workspace's version lock serialises concurrent repeats of one id, so only the first saves its file.
  return writeAsMember(dependencies, identity, async (transaction, caller): Promise<Media> => {
    const vehicle = await requireVisibleVehicle(transaction, caller.member, fields.vehicleId);
    const existingMedia = await findMedia(transaction, fields.id);
    if (existingMedia?.vehicleId === vehicle.id) return existingMedia;
    if (existingMedia) throw new HttpError(409, 'duplicate_id', `id ${fields.id} belongs to another vehicle`);
    const now = new Date().toISOString();
    requireWriteAccepted(caller, vehicle, fields.id, now);

    const storageKey = `${transaction.workspaceId}/${fields.id}`;
    const media = { ...fields, ...details, storageKey, uploaded: true, createdAt: now };
    await saveVehicles(transaction, [vehicle], [{ ...vehicle, media: [...vehicle.media, media] }]);
    notifyChange(transaction);
    await mediaStorage.saveFile(storageKey, path);
    if (thumbnailPath) await mediaStorage.saveFile(getThumbnailKey(storageKey), thumbnailPath);
    return media;
  });
}

/** `receiveFile` streams the request's file to the given path and returns the other fields. */
export async function uploadMedia(
  dependencies: Dependencies,
  identity: Identity,
  receiveFile: (path: string) => Promise<UploadFields>,
): Promise<Media> {
  // Refuses a revoked session before it can write to disk.
  await getCaller(dependencies, identity);
  return dependencies.mediaStorage.withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'upload');
    return saveUpload(dependencies, identity, await receiveFile(path), path);
  });
}
