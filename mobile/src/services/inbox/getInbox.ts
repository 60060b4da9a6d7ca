import { createStore } from 'zustand/vanilla';
import { createInboxSelector, MAX_INBOX_ITEM_COUNT } from '@/lib/inbox/createInboxSelector';
import { memoiseByIdentity } from '@/lib/memoise';
import type { MemberServices } from '../openMemberServices';
import { createSerialQueue } from '../storage/createSerialQueue';

// Ids are dropped by age. Dropping those of absent items would forget them all during the first sync after a sign-in.
const MAX_STORED_ID_COUNT = MAX_INBOX_ITEM_COUNT * 4;

interface InboxState {
  readIds: readonly string[];
  notifiedIds: readonly string[];
  areNotificationsEnabled: boolean;
}

const DEFAULT_STATE: InboxState = { readIds: [], notifiedIds: [], areNotificationsEnabled: false };

function createInbox({ storage, identity }: MemberServices) {
  const inboxStorage = storage.durable.createScope('inbox');
  const store = createStore(() => ({ ...DEFAULT_STATE, isLoaded: false }));
  const enqueueTask = createSerialQueue();
  const loading = enqueueTask(async () =>
    store.setState({ ...Object.fromEntries(await inboxStorage.readAll()), isLoaded: true }),
  );

  function updateState(getChanges: (state: InboxState) => Partial<InboxState>): Promise<void> {
    return enqueueTask(() => {
      const changes = getChanges(store.getState());
      store.setState(changes);
      return inboxStorage.write(Object.entries(changes));
    });
  }

  function addIds(field: 'readIds' | 'notifiedIds', ids: readonly string[]): Promise<void> {
    return updateState((state) => ({ [field]: [...new Set([...ids, ...state[field]])].slice(0, MAX_STORED_ID_COUNT) }));
  }

  return {
    store,
    loading,
    selectItems: createInboxSelector(identity.uid),
    markRead: (ids: readonly string[]) => addIds('readIds', ids),
    markNotified: (ids: readonly string[]) => addIds('notifiedIds', ids),
    setNotificationsEnabled: (areNotificationsEnabled: boolean) => updateState(() => ({ areNotificationsEnabled })),
  };
}

/** One inbox a session, shared by the screens and the background task. */
export const getInbox = memoiseByIdentity(createInbox);
