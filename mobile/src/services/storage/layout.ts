import type { Identity } from '@/types/api';
import type { JsonStorage } from './createJsonStorage';

export const STORAGE_PREFIX = 'prepline/';
const STORAGE_FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'format-version';

export class UnsupportedFormatError extends Error {}

export interface MemberStorage {
  /** Survives sign-out: the outbox, queued media and preferences. */
  durable: JsonStorage;
  /** Deleted at sign-out: whatever the server can supply again. */
  cache: JsonStorage;
}

/** Refuses data written by a later release rather than misreading or deleting it. */
export async function checkStorageFormat(root: JsonStorage): Promise<void> {
  const version = await root.read<number>(FORMAT_VERSION_KEY);
  if (version === undefined) return root.write([[FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION]]);
  if (version !== STORAGE_FORMAT_VERSION) {
    throw new UnsupportedFormatError(`storage format version must be ${STORAGE_FORMAT_VERSION}, received ${version}`);
  }
}

export function createMemberStorage(root: JsonStorage, { workspaceId, uid }: Identity): MemberStorage {
  return {
    durable: root.createScope(`durable/${workspaceId}/${uid}`),
    cache: root.createScope(`cache/${workspaceId}/${uid}`),
  };
}

export async function deleteCaches(root: JsonStorage): Promise<void> {
  const caches = root.createScope('cache');
  await caches.remove(await caches.listKeys());
}
