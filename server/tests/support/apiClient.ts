import { randomUUID } from 'node:crypto';
import { createOperations, type Action, type Vehicle, type WorkspaceState } from '@prepline/domain';

export async function sendRequest(baseUrl: string, method: string, path: string, body?: unknown, accessToken?: string) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const hasJson = response.headers.get('Content-Type')?.includes('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (hasJson ? response.json() : response.text()),
  };
}

export function buildOperation(op: string, path: string, payload: object = {}, createdAt = new Date().toISOString()) {
  return { id: randomUUID(), op, path, payload, createdAt };
}

/** One signed-in member, speaking the wire format directly. */
export function createApiClient(
  baseUrl: string,
  session: Record<'uid' | 'workspaceId' | 'accessToken' | 'refreshToken' | 'email' | 'password', string>,
) {
  const request = (method: string, path: string, body?: unknown) =>
    sendRequest(baseUrl, method, path, body, session.accessToken);
  const push = async (...operations: unknown[]) => (await request('POST', '/sync/push', { operations })).body.results;
  const pull = async (cursor?: string) =>
    (await request('GET', cursor ? `/sync/pull?since=${cursor}` : '/sync/pull')).body;

  async function getState(): Promise<WorkspaceState> {
    const pages = [await pull()];
    while (pages.at(-1).hasMore) pages.push(await pull(pages.at(-1).cursor));
    const indexRecords = (name: string) =>
      new Map(pages.flatMap((page) => page[name]).map((record) => [record.id, record]));
    return {
      workspace: pages[0].workspace,
      settings: pages[0].settings,
      vehicles: indexRecords('vehicles'),
      clockEntries: indexRecords('clockEntries'),
    };
  }

  /** Returns the results without checking them. */
  async function attemptAction(action: Action, now = new Date().toISOString()) {
    return push(...createOperations(action, { state: await getState(), uid: session.uid, now, createId: randomUUID }));
  }

  return {
    ...session,
    request,
    push,
    pull,
    getState,
    attemptAction,
    getVehicle: async (vehicleId: string) => (await getState()).vehicles.get(vehicleId) as Vehicle,
    /** Throws when any operation is rejected. */
    async performAction(action: Action, now?: string) {
      const rejection = (await attemptAction(action, now)).find((result) => result.status !== 200);
      if (rejection) throw new Error(`operation was rejected with ${rejection.code}: ${rejection.message}`);
    },
  };
}
