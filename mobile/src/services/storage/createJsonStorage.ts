import type { KeyValueStorage } from '@/device/types';

/** A failed write to the phone's own storage, usually because it is full. */
export class StorageWriteError extends Error {}

/** JSON values under a key prefix. Keys are relative to the prefix. */
export interface JsonStorage {
  read<T>(key: string): Promise<T | undefined>;
  readAll<T>(): Promise<Map<string, T>>;
  listKeys(): Promise<string[]>;
  write(entries: readonly (readonly [string, unknown])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  createScope(name: string): JsonStorage;
}

export function createJsonStorage(storage: KeyValueStorage, prefix: string): JsonStorage {
  const addPrefix = (key: string) => prefix + key;

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function readKeys<T>(keys: string[]): Promise<Map<string, T>> {
    const values = new Map<string, T>();
    if (keys.length === 0) return values;
    for (const [key, json] of await storage.multiGet(keys.map(addPrefix))) {
      if (json !== null) values.set(key.slice(prefix.length), JSON.parse(json) as T);
    }
    return values;
  }

  return {
    listKeys,
    read: async <T>(key: string) => (await readKeys<T>([key])).get(key),
    readAll: async () => readKeys(await listKeys()),
    // AsyncStorage throws on an empty list.
    async write(entries) {
      if (entries.length === 0) return;
      try {
        await storage.multiSet(entries.map(([key, value]) => [addPrefix(key), JSON.stringify(value)]));
      } catch (cause) {
        throw new StorageWriteError(`failed to write ${entries.length} keys under ${prefix}`, { cause });
      }
    },
    async remove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
    },
    createScope: (name) => createJsonStorage(storage, `${prefix}${name}/`),
  };
}
