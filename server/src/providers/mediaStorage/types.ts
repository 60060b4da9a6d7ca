/** The files that every API and worker process shares. A storage key has the form `workspaceId/fileName`. */
export interface MediaStorage {
  /** The directory and whatever remains in it are deleted when `body` settles. */
  withTemporaryDirectory<T>(body: (directory: string) => Promise<T>): Promise<T>;
  /** Moves a file out of a temporary directory atomically. */
  saveFile(storageKey: string, temporaryPath: string): Promise<void>;
  /** An absolute path from which the file can be read. */
  getPath(storageKey: string): string;
  deleteFile(storageKey: string): Promise<void>;
  listStorageKeys(workspaceId: string, modifiedBefore: Date): Promise<string[]>;
  deleteWorkspaceFiles(workspaceId: string): Promise<void>;
  /** Removes what killed processes left behind. */
  deleteTemporaryFiles(modifiedBefore: Date): Promise<void>;
}
