import { canViewVehicle, type Media, type MemberScope } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { findMedia } from '../queries/media';
import { findVehicle } from '../queries/vehicles';
import { readAsMember } from './transactions';

export interface MediaFile {
  path: string;
  contentType: string;
}

export function getThumbnailKey(storageKey: string): string {
  return `${storageKey}.thumbnail`;
}

export async function requireVisibleMedia(
  transaction: Transaction,
  member: MemberScope,
  mediaId: string,
): Promise<Media> {
  const media = await findMedia(transaction, mediaId);
  const vehicle = media && (await findVehicle(transaction, media.vehicleId));
  if (!vehicle || !canViewVehicle(member, vehicle))
    throw new HttpError(404, 'not_found', `mediaId ${mediaId} was not found`);
  return media;
}

export async function getMediaFiles(
  dependencies: Dependencies,
  identity: Identity,
  mediaId: string,
): Promise<Record<'original' | 'thumbnail', MediaFile>> {
  const { storageKey, contentType } = await readAsMember(dependencies, identity, (transaction, { member }) =>
    requireVisibleMedia(transaction, member, mediaId),
  );
  const { mediaStorage } = dependencies;
  return {
    original: { path: mediaStorage.getPath(storageKey), contentType },
    thumbnail: { path: mediaStorage.getPath(getThumbnailKey(storageKey)), contentType: 'image/jpeg' },
  };
}
