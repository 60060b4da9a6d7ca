import type { Transaction } from '../core/database';

/** Like `enqueueTasks`, but the tasks named `taskName` run one at a time. Priorities count up from the first. */
export async function enqueueSerialTasks<Payload>(
  transaction: Transaction,
  taskName: string,
  payloads: readonly Payload[],
  firstPriority: number,
): Promise<void> {
  if (payloads.length === 0) return;
  await transaction.query('SELECT enqueue_serial_tasks($1, $2, $3)', [
    taskName,
    JSON.stringify(payloads),
    firstPriority,
  ]);
}
