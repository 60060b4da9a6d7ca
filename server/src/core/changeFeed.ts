import { performance } from 'node:perf_hooks';
import type pg from 'pg';
import type { Config } from './config';
import { createPacedQueue } from './createPacedQueue';
import { connectClient } from './database';
import type { Logger } from './logger';

/** The payload is a workspace id for a change, or `workspaceId/uid` to close that member's streams. */
export const CHANGE_CHANNEL = 'workspace_changes';
const RECONNECT_DELAY_MS = 1000;

export interface Subscriber {
  workspaceId: string;
  uid: string;
  onChange(): void;
  onClose(): void;
}

export interface ChangeFeed {
  /** Returns the function that unsubscribes. */
  subscribe(subscriber: Subscriber): () => void;
  close(): Promise<void>;
}

/** A clock that runs at a tenth of its speed while the event loop is busy. */
function getSpareTimeMs(): number {
  const { idle, active } = performance.eventLoopUtilization();
  return idle + active / 10;
}

/** Relays PostgreSQL notifications from every API and worker process to this process's event streams. */
export async function openChangeFeed(config: Config, logger: Logger): Promise<ChangeFeed> {
  const subscribersByWorkspace = new Map<string, Set<Subscriber>>();
  const listSubscribers = () => [...subscribersByWorkspace.values()].flatMap((subscribers) => [...subscribers]);
  let client: pg.Client;
  let isClosed = false;
  let reconnectTimer: NodeJS.Timeout | undefined;

  // Each event causes a pull, so pacing them by spare time makes live updates lag under load while writes stay fast.
  const announceChange = createPacedQueue<Subscriber>(config.CHANGE_EVENTS_PER_SECOND, getSpareTimeMs, (subscriber) => {
    if (subscribersByWorkspace.get(subscriber.workspaceId)?.has(subscriber)) subscriber.onChange();
  });

  function dispatchNotification({ payload = '' }: pg.Notification): void {
    const [workspaceId = '', revokedUid] = payload.split('/');
    for (const subscriber of subscribersByWorkspace.get(workspaceId) ?? []) {
      if (revokedUid === undefined) announceChange(subscriber);
      else if (revokedUid === subscriber.uid) subscriber.onClose();
    }
  }

  function scheduleReconnect(error: unknown): void {
    if (isClosed) return;
    logger.warn({ err: error }, 'change feed disconnected');
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => void startListening().catch(scheduleReconnect), RECONNECT_DELAY_MS);
  }

  async function startListening(): Promise<void> {
    client = await connectClient(config.DATABASE_URL);
    if (isClosed) return client.end();
    client.on('notification', dispatchNotification).on('error', scheduleReconnect);
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    // Notifications sent while disconnected are lost, so every phone pulls once.
    for (const subscriber of listSubscribers()) announceChange(subscriber);
  }

  await startListening();

  return {
    subscribe(subscriber) {
      // A request that was in flight at shutdown can subscribe after `close`.
      if (isClosed) setImmediate(subscriber.onClose);
      const subscribers = subscribersByWorkspace.get(subscriber.workspaceId) ?? new Set();
      subscribersByWorkspace.set(subscriber.workspaceId, subscribers.add(subscriber));
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0)
          subscribersByWorkspace.delete(subscriber.workspaceId);
      };
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      for (const subscriber of listSubscribers()) subscriber.onClose();
      await client.end();
    },
  };
}
