import type { Queryable } from '../core/database';

export interface TaskRequest<Payload> {
  payload: Payload;
  /** A queued task with the same key is replaced. */
  key?: string;
  /** Lower values run first; the default is 0. */
  priority?: number;
  runAt?: string;
}

/** In a transaction, the tasks become visible to workers at its commit. */
export async function enqueueTasks<Payload>(
  queryable: Queryable,
  taskName: string,
  requests: readonly TaskRequest<Payload>[],
): Promise<void> {
  if (requests.length === 0) return;
  await queryable.query(
    `SELECT enqueue_task($1, payload, key, priority, "runAt")
       FROM json_to_recordset($2) AS request (payload json, key text, priority integer, "runAt" timestamptz)`,
    [taskName, JSON.stringify(requests)],
  );
}

/** Like `enqueueTasks`, but the tasks named `taskName` run one at a time. Priorities count up from the first. */
export async function enqueueSerialTasks<Payload>(
  queryable: Queryable,
  taskName: string,
  payloads: readonly Payload[],
  firstPriority: number,
): Promise<void> {
  if (payloads.length === 0) return;
  await queryable.query('SELECT enqueue_serial_tasks($1, $2, $3)', [taskName, JSON.stringify(payloads), firstPriority]);
}
