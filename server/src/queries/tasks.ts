import type { Transaction } from '../core/database';

export interface TaskRequest<Payload> {
  payload: Payload;
  /** A queued task with the same key is replaced. */
  key?: string;
  /** Lower values run first; the default is 0. */
  priority?: number;
  runAt?: string;
}

/** The tasks become visible to workers when the transaction commits. */
export async function enqueueTasks<Payload>(
  transaction: Transaction,
  taskName: string,
  requests: readonly TaskRequest<Payload>[],
): Promise<void> {
  if (requests.length === 0) return;
  await transaction.query(
    `SELECT enqueue_task($1, payload, key, priority, "runAt")
       FROM json_to_recordset($2) AS request (payload json, key text, priority integer, "runAt" timestamptz)`,
    [taskName, JSON.stringify(requests)],
  );
}
