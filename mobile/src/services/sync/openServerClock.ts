import type { JsonStorage } from '../storage/createJsonStorage';

const OFFSET_KEY = 'clock-offset-ms';

/** The source of every timestamp on the phone: device time, corrected by its last measured offset from the server. */
export interface ServerClock {
  getNow(): string;
  /** Sends a request, and corrects the offset from the `serverTime` in its response. */
  measureRequest<T extends { serverTime: string }>(send: () => Promise<T>): Promise<T>;
}

export async function openServerClock(storage: JsonStorage, getDeviceTimeMs: () => number): Promise<ServerClock> {
  let offsetMs = (await storage.read<number>(OFFSET_KEY)) ?? 0;

  return {
    getNow: () => new Date(getDeviceTimeMs() + offsetMs).toISOString(),
    async measureRequest(send) {
      const sentAtMs = getDeviceTimeMs();
      const response = await send();
      const serverTimeMs = Date.parse(response.serverTime);
      // The server read its clock between sending and receiving. An offset within those bounds is kept, so that a
      // slow response cannot shift a correct clock.
      const boundedOffsetMs = Math.min(Math.max(offsetMs, serverTimeMs - getDeviceTimeMs()), serverTimeMs - sentAtMs);
      if (Number.isNaN(boundedOffsetMs))
        throw new Error(`serverTime must be a timestamp, received ${response.serverTime}`);
      if (boundedOffsetMs !== offsetMs) {
        offsetMs = boundedOffsetMs;
        await storage.write([[OFFSET_KEY, offsetMs]]);
      }
      return response;
    },
  };
}
