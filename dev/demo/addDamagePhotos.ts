import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  getAreaGroup,
  isJobOpen,
  type DamageItem,
  type Media,
  type Vehicle,
  type WorkspaceState,
} from '@prepline/domain';
import type { Dependencies } from '../../server/src/dependencies';
import { inspectUpload } from '../../server/src/services/inspectUpload';
import { getThumbnailKey } from '../../server/src/services/viewMedia';
import { drawDamagePhoto } from './drawDamagePhoto';

function storePhoto({ mediaStorage, logger }: Dependencies, vehicle: Vehicle, item: DamageItem): Promise<Media> {
  const id = randomUUID();
  const storageKey = `${vehicle.workspaceId}/${id}`;
  return mediaStorage.withTemporaryDirectory(async (directory) => {
    const path = join(directory, id);
    await writeFile(path, drawDamagePhoto(vehicle.colour, item.damageType));
    const { thumbnailPath, ...details } = await inspectUpload(path, 'photo', logger);
    await mediaStorage.saveFile(storageKey, path);
    await mediaStorage.saveFile(getThumbnailKey(storageKey), thumbnailPath!);
    return {
      ...details,
      id,
      vehicleId: vehicle.id,
      kind: 'photo',
      storageKey,
      uploaded: true,
      createdAt: item.createdAt,
    };
  });
}

function isUnrepairedPanelDamage(vehicle: Vehicle, { id, area }: DamageItem): boolean {
  return area !== null && getAreaGroup(area) === 'panel' && vehicle.jobs.some((job) => job.id === id && isJobOpen(job));
}

/** Gives each unrepaired panel a drawn photo. */
export async function addDamagePhotos(dependencies: Dependencies, state: WorkspaceState): Promise<WorkspaceState> {
  const vehicles = new Map<string, Vehicle>();
  for (const vehicle of state.vehicles.values()) {
    const media: Media[] = [];
    const damageItems: DamageItem[] = [];
    for (const item of vehicle.damageItems) {
      const photos = isUnrepairedPanelDamage(vehicle, item) ? [await storePhoto(dependencies, vehicle, item)] : [];
      media.push(...photos);
      damageItems.push({ ...item, mediaIds: photos.map(({ id }) => id) });
    }
    vehicles.set(vehicle.id, { ...vehicle, media, damageItems });
  }
  return { ...state, vehicles };
}
