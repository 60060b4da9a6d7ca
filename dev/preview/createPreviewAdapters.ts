import { getAdapter } from 'axios';
import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { Adapters, KeyValueStorage, Lifecycle } from '@/device/types';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { documentAdapters } from './documents';
import { sharingAdapters } from './sharing';
import { notificationAdapters } from './notifications';
import { locationAdapters } from './location';
import { captureAdapters } from './capture';

function subscribeToEvents(target: EventTarget, eventNames: string[], listener: (event: Event) => void): () => void {
  const controller = new AbortController();
  for (const name of eventNames) target.addEventListener(name, listener, { signal: controller.signal });
  return () => controller.abort();
}

// localStorage holds about 5 MB, which is less than a dealer group needs.
const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async multiGet(storageKeys) {
    const values = await getMany<string | undefined>([...storageKeys]);
    return storageKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (storageKeys) => delMany([...storageKeys]),
};

const lifecycle: Lifecycle = {
  subscribeToForeground: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
  subscribeToNetworkChange: (listener) => subscribeToEvents(window, ['online', 'offline'], listener),
  subscribeToBackButton: () => () => undefined,
};

export function createPreviewAdapters(): Adapters {
  return {
    network: {
      apiUrl: process.env.EXPO_PUBLIC_API_URL ?? location.origin,
      sendRequest: getAdapter('xhr'),
      openStream: (url, init) => fetch(url, init),
    },
    keyValueStorage,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    lifecycle,
    createId: () => crypto.randomUUID(),
    getDeviceTimeMs: () => Date.now(),
    playHaptic: () => undefined,
    moveAccessibilityFocus: () => undefined,
    // A browser has no settings screen to return from, so this only signals the return.
    openSystemSettings: async () => void document.dispatchEvent(new Event('visibilitychange')),
    DateTimePicker: BrowserDateTimePicker,
    ...documentAdapters,
    ...sharingAdapters,
    ...notificationAdapters,
    ...locationAdapters,
    ...captureAdapters,
  };
}
