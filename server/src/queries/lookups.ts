import type { Transaction } from '../core/database';

export async function countPendingLookups(transaction: Transaction): Promise<number> {
  const { rows } = await transaction.query<{ count: number }>(
    'SELECT count(*) FROM vehicles WHERE workspace_id = $1 AND lookup_pending',
    [transaction.workspaceId],
  );
  return rows[0]!.count;
}
