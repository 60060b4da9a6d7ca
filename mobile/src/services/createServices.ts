import { createStore } from 'zustand/vanilla';
import type { Adapters } from '@/device/types';
import type { Identity, Session } from '@/types/api';
import { logOut } from './api/auth';
import { createHttpClient } from './api/createHttpClient';
import { openMemberServices, type MemberServices } from './openMemberServices';
import { createAuthorisedClient } from './session/createAuthorisedClient';
import { deleteTokens, readTokens, writeTokens } from './session/tokenStorage';
import { createJsonStorage } from './storage/createJsonStorage';
import { createSerialQueue } from './storage/createSerialQueue';
import { checkStorageFormat, createMemberStorage, deleteCaches, STORAGE_PREFIX } from './storage/layout';

const IDENTITY_KEY = 'identity';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'failed'; error: unknown }
  | { status: 'signed_out'; wasExpired: boolean }
  | { status: 'signed_in'; memberServices: MemberServices };

export type Services = ReturnType<typeof createServices>;

/** Called once per process, outside React, because the background task runs without views. */
export function createServices(adapters: Adapters) {
  const { secureStorage } = adapters;
  const http = createHttpClient(adapters.network);
  const storage = createJsonStorage(adapters.keyValueStorage, STORAGE_PREFIX);
  const sessionStore = createStore<SessionState>(() => ({ status: 'restoring' }));
  const enqueueTask = createSerialQueue();

  async function openSession(identity: Identity): Promise<void> {
    const api = createAuthorisedClient(http, secureStorage, () => void enqueueTask(() => closeSession(true)));
    const memberServices = await openMemberServices(adapters, api, createMemberStorage(storage, identity), identity);
    sessionStore.setState({ status: 'signed_in', memberServices }, true);
  }

  async function closeSession(wasExpired: boolean): Promise<void> {
    const session = sessionStore.getState();
    await storage.remove([IDENTITY_KEY]);
    sessionStore.setState({ status: 'signed_out', wasExpired }, true);
    if (session.status === 'signed_in') await session.memberServices.close();
    await Promise.all([deleteTokens(secureStorage), deleteCaches(storage)]);
  }

  // The identity is also the installation marker: iOS keeps keychain items after the app is deleted.
  async function restoreSession(): Promise<void> {
    const { status } = sessionStore.getState();
    if (status !== 'restoring' && status !== 'failed') return;
    try {
      await checkStorageFormat(storage);
      const identity = await storage.read<Identity>(IDENTITY_KEY);
      await (identity ? openSession(identity) : closeSession(false));
    } catch (error) {
      sessionStore.setState({ status: 'failed', error }, true);
    }
  }

  async function startSession({ uid, workspaceId, ...tokens }: Session): Promise<void> {
    await writeTokens(secureStorage, tokens);
    await storage.write([[IDENTITY_KEY, { uid, workspaceId }]]);
    await openSession({ uid, workspaceId });
  }

  async function signOut(): Promise<void> {
    // Android's keystore can fail to decrypt a token permanently, and only a new sign-in replaces it.
    const tokens = await readTokens(secureStorage).catch(() => null);
    await closeSession(false);
    // Signing out works offline: the tokens are already deleted, and an unrevoked one expires on the server.
    if (tokens) void Promise.allSettled([logOut(http, tokens.refreshToken)]);
  }

  return {
    adapters,
    http,
    sessionStore,
    restoreSession: () => enqueueTask(restoreSession),
    startSession: (session: Session) => enqueueTask(() => startSession(session)),
    signOut: () => enqueueTask(signOut),
  };
}
