import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { withTemporaryDirectory } from '../../core/withTemporaryDirectory';
import type { MediaStorage } from './types';

/** Inside the media directory, because a rename is atomic only within one file system. */
const TEMPORARY_DIRECTORY_NAME = 'tmp';

export function createDiskStorage(mediaDirectory: string): MediaStorage {
  const getPath = (relativePath: string) => resolve(mediaDirectory, relativePath);
  const deleteEntry = (relativePath: string) => rm(getPath(relativePath), { recursive: true, force: true });

  async function listOldEntries(directoryName: string, modifiedBefore: Date): Promise<string[]> {
    if (!existsSync(getPath(directoryName))) return [];
    const relativePaths = [];
    for (const name of await readdir(getPath(directoryName))) {
      const relativePath = `${directoryName}/${name}`;
      if ((await stat(getPath(relativePath))).mtime < modifiedBefore) relativePaths.push(relativePath);
    }
    return relativePaths;
  }

  return {
    getPath,
    withTemporaryDirectory: (body) => withTemporaryDirectory(getPath(TEMPORARY_DIRECTORY_NAME), body),
    async saveFile(storageKey, temporaryPath) {
      await mkdir(dirname(getPath(storageKey)), { recursive: true });
      await rename(temporaryPath, getPath(storageKey));
    },
    deleteFile: deleteEntry,
    listStorageKeys: listOldEntries,
    deleteWorkspaceFiles: deleteEntry,
    async deleteTemporaryFiles(modifiedBefore) {
      await Promise.all((await listOldEntries(TEMPORARY_DIRECTORY_NAME, modifiedBefore)).map(deleteEntry));
    },
  };
}
