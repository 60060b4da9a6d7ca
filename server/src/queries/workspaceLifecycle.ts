import type { Workspace } from '@prepline/domain';
import type { Transaction } from '../core/database';

export async function updateTrial(transaction: Transaction, { status, trialEndsAt }: Workspace): Promise<void> {
  await transaction.query('UPDATE workspaces SET status = $2, trial_ends_at = $3 WHERE workspace_id = $1', [
    transaction.workspaceId,
    status,
    trialEndsAt,
  ]);
}

export async function rotateEpoch(transaction: Transaction): Promise<void> {
  await transaction.query('UPDATE workspaces SET epoch = gen_random_uuid() WHERE workspace_id = $1', [
    transaction.workspaceId,
  ]);
}

/** The deletion cascades to every other tenant table. */
export async function deleteWorkspaceRows(transaction: Transaction): Promise<void> {
  await transaction.query('DELETE FROM operation_results WHERE workspace_id = $1', [transaction.workspaceId]);
  await transaction.query('DELETE FROM workspaces WHERE workspace_id = $1', [transaction.workspaceId]);
}
