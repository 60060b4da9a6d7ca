import { createStore } from 'zustand/vanilla';
import { createInboxSelector, MAX_INBOX_ITEM_COUNT } from '@/lib/inbox/createInboxSelector';
import type { JsonStorage } from '../storage/createJsonStorage';
import { createSerialQueue } from '../storage/createSerialQueue';

// Ids are dropped by age. Dropping those of absent items would forget them all during the first sync after a sign-in.
const MAX_STORED_ID_COUNT = MAX_INBOX_ITEM_COUNT * 4;

interface InboxState {
  readIds: readonly string[];
  notifiedIds: readonly string[];
  areNotificationsEnabled: boolean;
}

const DEFAULT_STATE: InboxState = { readIds: [], notifiedIds: [], areNotificationsEnabled: false };

/** A member's read state and notification preference, shared by the screens and the background task. */
export async function openInbox(durableStorage: JsonStorage, uid: string) {
  const storage = durableStorage.createScope('inbox');
  const storedState = Object.fromEntries(await storage.readAll());
  const store = createStore<InboxState>(() => ({ ...DEFAULT_STATE, ...storedState }));
  const enqueueTask = createSerialQueue();

  function updateState(getChanges: (state: InboxState) => Partial<InboxState>): Promise<void> {
    return enqueueTask(() => {
      const changes = getChanges(store.getState());
      store.setState(changes);
      return storage.write(Object.entries(changes));
    });
  }

  function addIds(field: 'readIds' | 'notifiedIds', ids: readonly string[]): Promise<void> {
    return updateState((state) => ({ [field]: [...new Set([...ids, ...state[field]])].slice(0, MAX_STORED_ID_COUNT) }));
  }

  return {
    store,
    selectEvents: createInboxSelector(uid),
    markRead: (ids: readonly string[]) => addIds('readIds', ids),
    markNotified: (ids: readonly string[]) => addIds('notifiedIds', ids),
    setNotificationsEnabled: (areNotificationsEnabled: boolean) => updateState(() => ({ areNotificationsEnabled })),
  };
}
