import type { Dependencies } from '../dependencies';
import { renewHeartbeats, unlockDeadWorkerPools, unlockLostClaims } from '../queries/workerHeartbeats';

export const WORKER_HEARTBEAT_INTERVAL_MS = 10_000;

/** Updated by the process's runners as they work. */
export interface WorkerActivity {
  poolIds: string[];
  runningTaskIds: Set<string>;
}

/**
 * Reports the process's pools as alive, and releases the task and queue locks that no running task holds, which
 * graphile-worker would keep for four hours. Returns the function that stops the heartbeat.
 */
export async function startHeartbeat(
  { database, logger }: Dependencies,
  { poolIds, runningTaskIds }: WorkerActivity,
): Promise<() => void> {
  let hasPreviousFailed = false;

  async function sendHeartbeat(): Promise<void> {
    try {
      await renewHeartbeats(database.pool, poolIds);
      // A database outage expires every heartbeat, so live workers get one interval to renew theirs.
      const poolCount = hasPreviousFailed ? 0 : await unlockDeadWorkerPools(database.pool);
      if (poolCount > 0) logger.warn({ poolCount }, 'unlocked the tasks of dead worker pools');
      if ((await unlockLostClaims(database.pool, poolIds, [...runningTaskIds])) > 0)
        logger.warn('unlocked tasks whose claim was lost');
      hasPreviousFailed = false;
    } catch (error) {
      hasPreviousFailed = true;
      logger.warn({ err: error }, 'worker heartbeat failed');
    }
  }

  await sendHeartbeat();
  const timer = setInterval(() => void sendHeartbeat(), WORKER_HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
