import { randomUUID } from 'node:crypto';
import { AxiosError, getAdapter } from 'axios';
import { logIn } from '@/services/api/auth';
import { createServices } from '@/services/createServices';
import { listRejectedGroups } from '@/services/sync/rejectedGroups';
import { createMemoryKeyValueStorage, createMemorySecureStorage } from '../../stand-ins/createMemoryStorage';

/** `getFault(config)` returns 'dropRequest', 'dropResponse', an HTTP status, or nothing. */
function createFaultyTransport(getFault) {
  const sendRequest = getAdapter('http');
  return async (config) => {
    const fault = await getFault(config);
    if (!fault) return sendRequest(config);
    if (typeof fault === 'number')
      throw new AxiosError('injected status', undefined, config, undefined, {
        status: fault,
        data: '{}',
        headers: {},
        config,
      });
    if (fault === 'dropResponse') await Promise.allSettled([sendRequest(config)]);
    throw new AxiosError('injected network failure', AxiosError.ERR_NETWORK, config);
  };
}

/** Writes one key at a time, as iOS does, and fails once `phone.remainingWriteCount` is used up. */
function createFaultyStorage(phone, storedValues) {
  const storage = createMemoryKeyValueStorage(storedValues);
  const writeEachKey = (write) => async (items) => {
    for (const item of items) {
      if (phone.remainingWriteCount-- <= 0) throw new Error('injected storage failure');
      await write([item]);
    }
  };
  return { ...storage, multiSet: writeEachKey(storage.multiSet), multiRemove: writeEachKey(storage.multiRemove) };
}

/** The app's real services without views, signed in and synced, with controllable faults. */
export async function createPhone(backend, account, { clockSkewMs = 0 } = {}) {
  const storedValues = new Map();
  const secureStorage = createMemorySecureStorage();
  const getMemberServices = () => phone.services.sessionStore.getState().memberServices;
  const getState = () => getMemberServices().replica.store.getState();

  const phone = {
    services: undefined,
    storedValues,
    secureStorage,
    clockSkewMs,
    remainingWriteCount: Infinity,
    getFault: (_config) => undefined,
    getMemberServices,
    getState,
    getVehicle: (vehicleId) => getState().view.vehicles.get(vehicleId),
    getSessionStatus: () => phone.services.sessionStore.getState().status,
    listRejectedGroups: () => listRejectedGroups(getState().outbox),
    submit: (action) => getMemberServices().replica.submit(action),
    sync: () => getMemberServices().syncEngine.sync(),

    async syncWithFault(url, fault) {
      phone.getFault = (config) => config.url === url && fault;
      await phone.sync();
      phone.getFault = () => undefined;
    },

    async signIn({ email, password }) {
      await phone.services.startSession(await logIn(phone.services.http, { email, password }));
    },

    /** Discards everything in memory, as a killed app does. */
    async restart({ isHeadless = false } = {}) {
      phone.remainingWriteCount = Infinity;
      phone.services = createServices({
        network: {
          apiUrl: backend.url,
          sendRequest: createFaultyTransport((config) => phone.getFault(config)),
          openStream: fetch,
        },
        keyValueStorage: createFaultyStorage(phone, storedValues),
        secureStorage,
        createId: randomUUID,
        getDeviceTimeMs: () => Date.now() + phone.clockSkewMs,
      });
      if (!isHeadless) await phone.services.restoreSession();
    },
  };

  await phone.restart();
  await phone.signIn(account);
  await phone.sync();
  return phone;
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}
