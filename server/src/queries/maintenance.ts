import type { Queryable, Transaction } from '../core/database';

export async function pingDatabase(pool: Queryable): Promise<void> {
  await pool.query('SELECT FROM schema_migrations LIMIT 1');
}

export async function deleteExpiredRateLimits(pool: Queryable): Promise<void> {
  await pool.query('DELETE FROM rate_limits WHERE resets_at < now()');
}

export async function deleteExpiredRefreshTokens(transaction: Transaction): Promise<void> {
  await transaction.query('DELETE FROM refresh_tokens WHERE workspace_id = $1 AND expires_at < now()', [
    transaction.workspaceId,
  ]);
}

export async function deleteExpiredCodes(transaction: Transaction): Promise<void> {
  await transaction.query('DELETE FROM one_time_codes WHERE workspace_id = $1 AND expires_at < now()', [
    transaction.workspaceId,
  ]);
}

export async function deleteOldOperationResults(transaction: Transaction, retentionDays: number): Promise<void> {
  await transaction.query(
    'DELETE FROM operation_results WHERE workspace_id = $1 AND created_at < now() - make_interval(days => $2)',
    [transaction.workspaceId, retentionDays],
  );
}
