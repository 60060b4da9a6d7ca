import { HEARTBEAT_INTERVAL_MS } from '@prepline/domain';
import { createParser } from 'eventsource-parser';
import type { Network } from '@/device/types';
import { ApiError } from '../api/ApiError';
import type { AuthorisedClient } from '../session/createAuthorisedClient';
import { getRetryDelayMs } from './getRetryDelayMs';

// A connection that loses signal raises no error, so two missed heartbeats end it.
const SILENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface StreamListeners {
  onChange(): void;
  onConnectionChange(isConnected: boolean): void;
}

/** Keeps `/events` connected, reconnecting with backoff, until the returned function is called. */
export function openEventStream(network: Network, api: AuthorisedClient, listeners: StreamListeners): () => void {
  let controller: AbortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isConnected = false;
  let isClosed = false;

  function scheduleTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(callback, delayMs);
  }

  function setConnected(isNowConnected: boolean): void {
    if (isClosed || isConnected === isNowConnected) return;
    isConnected = isNowConnected;
    listeners.onConnectionChange(isConnected);
  }

  function restartSilenceTimer(): void {
    scheduleTimer(() => controller.abort(), SILENCE_TIMEOUT_MS);
  }

  async function readEvents(signal: AbortSignal): Promise<void> {
    const reader = await api.authoriseRequest(async (headers) => {
      const { status, body } = await network.openStream(`${network.apiUrl}/events`, {
        headers: { ...headers, Accept: 'text/event-stream' },
        signal,
      });
      if (status !== 200 || !body) throw new ApiError(status, 'stream_failed', `/events returned status ${status}`);
      return body.getReader();
    });
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent({ event }) {
        failureCount = 0;
        restartSilenceTimer();
        setConnected(true);
        if (event === 'change') listeners.onChange();
      },
    });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function scheduleReconnect(): void {
    setConnected(false);
    scheduleTimer(connectStream, getRetryDelayMs(++failureCount));
  }

  function connectStream(): void {
    controller = new AbortController();
    restartSilenceTimer();
    // The stream ends normally at token expiry and fails on lost signal; both need a new connection.
    readEvents(controller.signal).then(scheduleReconnect, scheduleReconnect);
  }

  connectStream();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    controller.abort();
  };
}
