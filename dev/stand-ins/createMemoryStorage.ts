import type { KeyValueStorage, SecureStorage } from '@/device/types';

export function createMemoryKeyValueStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemorySecureStorage(values = new Map<string, string>()): SecureStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}
