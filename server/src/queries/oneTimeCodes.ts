import type { Queryable, Transaction } from '../core/database';

const MAX_CODE_ATTEMPTS = 5;

export const USABLE_CODE_CONDITION = 'remaining_attempt_count > 0 AND expires_at > now()';
const MEMBER_CODE_CONDITION =
  'workspace_id = $1 AND email = (SELECT email FROM members WHERE workspace_id = $1 AND uid = $2)';

export interface CodeKey {
  purpose: 'invite' | 'password_reset';
  email: string;
}

/**
 * Replaces any other code with the same key. Saving a code again renews its lifetime and keeps its attempt count.
 * Returns whether the code can be redeemed.
 */
export async function saveCodeHash(
  transaction: Transaction,
  { purpose, email }: CodeKey,
  codeHash: string,
  lifetimeMinutes: number,
): Promise<boolean> {
  const { rows } = await transaction.query<{ isUsable: boolean }>(
    `INSERT INTO one_time_codes AS stored (workspace_id, purpose, email, code_hash, remaining_attempt_count, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(mins => $6))
     ON CONFLICT (workspace_id, purpose, email) DO UPDATE
        SET code_hash = excluded.code_hash,
            remaining_attempt_count = CASE WHEN stored.code_hash = $4 THEN stored.remaining_attempt_count ELSE $5 END,
            expires_at = excluded.expires_at
     RETURNING ${USABLE_CODE_CONDITION} AS "isUsable"`,
    [transaction.workspaceId, purpose, email, codeHash, MAX_CODE_ATTEMPTS, lifetimeMinutes],
  );
  return rows[0]!.isUsable;
}

/** Precedes sign-in, so it crosses workspaces through a SECURITY DEFINER function. */
export async function listCodeWorkspaceIds(pool: Queryable, { purpose, email }: CodeKey): Promise<string[]> {
  const { rows } = await pool.query<{ id: string }>('SELECT list_code_workspace_ids($1, $2) AS id', [purpose, email]);
  return rows.map((row) => row.id);
}

/** Returns whether `codeHash` matches. One statement compares and counts, so parallel guesses share the limit. */
export async function recordCodeAttempt(
  transaction: Transaction,
  { purpose, email }: CodeKey,
  codeHash: string,
): Promise<boolean> {
  const { rows } = await transaction.query<{ isMatch: boolean }>(
    `UPDATE one_time_codes SET remaining_attempt_count = remaining_attempt_count - (code_hash <> $4)::integer
      WHERE workspace_id = $1 AND purpose = $2 AND email = $3 AND ${USABLE_CODE_CONDITION}
     RETURNING code_hash = $4 AS "isMatch"`,
    [transaction.workspaceId, purpose, email, codeHash],
  );
  return rows[0]?.isMatch ?? false;
}

export async function deleteCode(transaction: Transaction, { purpose, email }: CodeKey): Promise<void> {
  await transaction.query('DELETE FROM one_time_codes WHERE workspace_id = $1 AND purpose = $2 AND email = $3', [
    transaction.workspaceId,
    purpose,
    email,
  ]);
}

/** Keeps the row, so that a repeated mail task cannot issue the code again. */
export async function revokeCode(transaction: Transaction, { purpose, email }: CodeKey): Promise<void> {
  await transaction.query(
    'UPDATE one_time_codes SET remaining_attempt_count = 0 WHERE workspace_id = $1 AND purpose = $2 AND email = $3',
    [transaction.workspaceId, purpose, email],
  );
}

export async function revokeMemberCodes(transaction: Transaction, uid: string): Promise<void> {
  await transaction.query(`UPDATE one_time_codes SET remaining_attempt_count = 0 WHERE ${MEMBER_CODE_CONDITION}`, [
    transaction.workspaceId,
    uid,
  ]);
}

export async function deleteMemberCodes(transaction: Transaction, uid: string): Promise<void> {
  await transaction.query(`DELETE FROM one_time_codes WHERE ${MEMBER_CODE_CONDITION}`, [transaction.workspaceId, uid]);
}
