import type { Queryable } from '../core/database';

const HEARTBEAT_TIMEOUT_SECONDS = 45;

export async function renewHeartbeats(pool: Queryable, workerPoolIds: readonly string[]): Promise<void> {
  await pool.query(
    `INSERT INTO worker_heartbeats (pool_id, expires_at) SELECT unnest($1::text[]), now() + make_interval(secs => $2)
     ON CONFLICT (pool_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [workerPoolIds, HEARTBEAT_TIMEOUT_SECONDS],
  );
}

/** Returns the number of dead pools. A recent lock is skipped, because it can precede its pool's first heartbeat. */
export async function unlockDeadWorkerPools(pool: Queryable): Promise<number> {
  const { rows } = await pool.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
       FROM graphile_worker.jobs
      WHERE locked_at < now() - make_interval(secs => $1)
        AND locked_by NOT IN (SELECT pool_id FROM worker_heartbeats WHERE expires_at > now())
      GROUP BY locked_by`,
    [HEARTBEAT_TIMEOUT_SECONDS],
  );
  return rows.length;
}

/**
 * A claim can commit while its response is lost, which leaves a task locked by a live pool that never runs it.
 * graphile-worker unlocks only whole pools, so a pool is skipped while it holds any other lock. Returns the pool count.
 */
export async function unlockLostClaims(
  pool: Queryable,
  workerPoolIds: readonly string[],
  runningTaskIds: readonly string[],
): Promise<number> {
  const { rows } = await pool.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
       FROM graphile_worker.jobs
      WHERE locked_by = ANY($1)
      GROUP BY locked_by
     HAVING bool_and(locked_at < now() - make_interval(secs => $2) AND id <> ALL($3))`,
    [workerPoolIds, HEARTBEAT_TIMEOUT_SECONDS, runningTaskIds],
  );
  return rows.length;
}

export async function deleteExpiredHeartbeats(pool: Queryable): Promise<void> {
  await pool.query('DELETE FROM worker_heartbeats WHERE expires_at < now()');
}
