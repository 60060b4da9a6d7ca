import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { startForegroundSync } from '@/services/sync/startForegroundSync';

/** Starts the scheduler with a stub engine, and records the second at which each sync ran. */
async function startScheduler({ failure = null, isStreamAvailable = true } = {}) {
  const syncSeconds = [];
  const streams = [];
  const listeners = {};
  const replica = { store: createStore(() => ({ outbox: [] })) };
  const engine = {
    store: createStore(() => ({ isSyncing: false, failure: null })),
    sync() {
      syncSeconds.push(Date.now() / 1000);
      engine.store.setState({ isSyncing: false, failure });
    },
  };
  const network = {
    async openStream(_url, { signal }) {
      if (!isStreamAvailable) throw new Error('stream unavailable');
      const body = new ReadableStream({
        start(controller) {
          streams.push(controller);
          signal.addEventListener('abort', () => controller.error(signal.reason));
        },
      });
      return { status: 200, body };
    },
  };
  const createSubscribe = (name) => (listener) => {
    listeners[name] = listener;
    return vi.fn();
  };
  const lifecycle = {
    subscribeToForeground: createSubscribe('foreground'),
    subscribeToNetworkChange: createSubscribe('network'),
  };

  async function sendEvent(name) {
    streams.at(-1).enqueue(new TextEncoder().encode(`event: ${name}\ndata: {}\n\n`));
    await vi.advanceTimersByTimeAsync(0);
  }

  const stop = startForegroundSync({ network, lifecycle }, { authoriseRequest: (send) => send({}) }, replica, engine);
  await vi.advanceTimersByTimeAsync(0);
  if (isStreamAvailable) await sendEvent('heartbeat');
  syncSeconds.length = 0;
  return { syncSeconds, streams, listeners, replica, sendEvent, stop };
}

const advanceSeconds = (secondCount) => vi.advanceTimersByTimeAsync(secondCount * 1000);

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

it('syncs after a write', async () => {
  const { replica, syncSeconds } = await startScheduler();

  replica.store.setState({ outbox: [{ sequence: 1 }] });

  expect(syncSeconds).toEqual([0]);
});

it('syncs on a change event', async () => {
  const { sendEvent, syncSeconds } = await startScheduler();

  await sendEvent('change');

  expect(syncSeconds).toEqual([0]);
});

it('does not poll while heartbeats arrive', async () => {
  const { sendEvent, syncSeconds } = await startScheduler();

  for (let heartbeatCount = 0; heartbeatCount < 5; heartbeatCount++) {
    await advanceSeconds(15);
    await sendEvent('heartbeat');
  }

  expect(syncSeconds).toEqual([]);
});

it('reconnects after two missed heartbeats', async () => {
  const { streams } = await startScheduler();

  await advanceSeconds(40);

  expect(streams).toHaveLength(2);
});

it('polls every 15 seconds without a stream', async () => {
  const { syncSeconds } = await startScheduler({ isStreamAvailable: false });

  await advanceSeconds(45);

  expect(syncSeconds).toEqual([15, 30, 45]);
});

it('backs off to at most 15 seconds', async () => {
  const { syncSeconds } = await startScheduler({ failure: 'server', isStreamAvailable: false });

  await advanceSeconds(45);

  expect(syncSeconds).toEqual([1, 3, 7, 15, 30, 45]);
});

it('restarts the backoff on reconnection', async () => {
  const { listeners, syncSeconds } = await startScheduler({ failure: 'offline', isStreamAvailable: false });
  await advanceSeconds(20);

  listeners.network();
  await advanceSeconds(1);

  expect(syncSeconds.slice(-2)).toEqual([20, 21]);
});

it('waits in the background and syncs on returning to the foreground', async () => {
  const { listeners, syncSeconds } = await startScheduler({ isStreamAvailable: false });

  listeners.foreground(false);
  await advanceSeconds(100);
  listeners.foreground(true);

  expect(syncSeconds).toEqual([100]);
});

it('leaves no timer after stopping', async () => {
  const { stop } = await startScheduler();

  stop();
  await advanceSeconds(0);

  expect(vi.getTimerCount()).toBe(0);
});
