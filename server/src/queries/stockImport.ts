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
