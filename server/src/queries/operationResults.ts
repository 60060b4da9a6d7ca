import type { OperationResult } from '@prepline/domain';
import type { Transaction } from '../core/database';

/** Probes the key once per id. With `= ANY`, a plan cached while the table was small scans the whole workspace. */
export async function listOperationResults(
  transaction: Transaction,
  operationIds: readonly string[],
): Promise<OperationResult[]> {
  const { rows } = await transaction.query<{ result: OperationResult }>(
    `SELECT result FROM unnest($2::uuid[]) id,
            LATERAL (SELECT result FROM operation_results WHERE workspace_id = $1 AND operation_id = id LIMIT 1) stored`,
    [transaction.workspaceId, operationIds],
  );
  return rows.map((row) => row.result);
}

export async function insertOperationResults(
  transaction: Transaction,
  results: readonly OperationResult[],
): Promise<void> {
  if (results.length === 0) return;
  await transaction.query(
    `INSERT INTO operation_results (workspace_id, operation_id, result)
     SELECT $1, * FROM unnest($2::uuid[], $3::json[])`,
    [transaction.workspaceId, results.map((result) => result.id), results.map((result) => JSON.stringify(result))],
  );
}
