import type { Transaction } from '../core/database';

/** Returns those of `registrations` that belong to an active vehicle. */
export async function listActiveRegistrations(
  transaction: Transaction,
  registrations: readonly string[],
): Promise<string[]> {
  const { rows } = await transaction.query<{ registration: string }>(
    `SELECT registration FROM vehicles WHERE workspace_id = $1 AND status <> 'archived' AND registration = ANY($2)`,
    [transaction.workspaceId, registrations],
  );
  return rows.map((row) => row.registration);
}

export async function countPendingLookups(transaction: Transaction): Promise<number> {
  const { rows } = await transaction.query<{ count: number }>(
    'SELECT count(*) FROM vehicles WHERE workspace_id = $1 AND lookup_pending',
    [transaction.workspaceId],
  );
  return rows[0]!.count;
}
