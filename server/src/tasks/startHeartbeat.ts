import type { Dependencies } from '../dependencies';
import { renewHeartbeats, unlockDeadWorkerPools } from '../queries/workerHeartbeats';

const HEARTBEAT_INTERVAL_MS = 10_000;

/**
 * Reports `workerPoolIds` as alive, and releases the task and queue locks of pools that have stopped reporting,
 * which graphile-worker would keep for four hours. Returns the function that stops the heartbeat.
 */
export async function startHeartbeat(
  { database, logger }: Dependencies,
  workerPoolIds: readonly string[],
): Promise<() => void> {
  let hasPreviousFailed = false;

  async function sendHeartbeat(): Promise<void> {
    try {
      await renewHeartbeats(database.pool, workerPoolIds);
      // A database outage expires every heartbeat, so live workers get one interval to renew theirs.
      const poolCount = hasPreviousFailed ? 0 : await unlockDeadWorkerPools(database.pool);
      if (poolCount > 0) logger.warn({ poolCount }, 'unlocked the tasks of dead worker pools');
      hasPreviousFailed = false;
    } catch (error) {
      hasPreviousFailed = true;
      logger.warn({ err: error }, 'worker heartbeat failed');
    }
  }

  await sendHeartbeat();
  const timer = setInterval(() => void sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
