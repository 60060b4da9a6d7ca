import type { Transaction } from '../core/database';
import type { Identity } from '../core/tokens';

const REFRESH_TOKEN_DAYS = 90;

export async function insertRefreshToken(
  transaction: Transaction,
  { uid, sessionId }: Identity,
  tokenHash: string,
  predecessorHash: string | null,
): Promise<void> {
  await transaction.query(
    `INSERT INTO refresh_tokens (workspace_id, uid, session_id, token_hash, predecessor_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(days => $6))`,
    [transaction.workspaceId, uid, sessionId, tokenHash, predecessorHash, REFRESH_TOKEN_DAYS],
  );
}

export async function findRefreshTokenIdentity(
  transaction: Transaction,
  tokenHash: string,
): Promise<Identity | undefined> {
  const { rows } = await transaction.query<Identity>(
    `SELECT workspace_id AS "workspaceId", uid, session_id AS "sessionId"
       FROM refresh_tokens JOIN members USING (workspace_id, uid)
      WHERE workspace_id = $1 AND token_hash = $2 AND expires_at > now() AND active`,
    [transaction.workspaceId, tokenHash],
  );
  return rows[0];
}

/** Deletes the session's tokens other than `tokenHash` and the successors already issued for it. */
export async function deleteSupersededTokens(
  transaction: Transaction,
  { uid, sessionId }: Identity,
  tokenHash: string,
): Promise<void> {
  await transaction.query(
    `DELETE FROM refresh_tokens
      WHERE workspace_id = $1 AND uid = $2 AND session_id = $3
        AND token_hash <> $4 AND predecessor_hash IS DISTINCT FROM $4`,
    [transaction.workspaceId, uid, sessionId, tokenHash],
  );
}

export async function deleteSession(transaction: Transaction, { uid, sessionId }: Identity): Promise<void> {
  await transaction.query('DELETE FROM refresh_tokens WHERE workspace_id = $1 AND uid = $2 AND session_id = $3', [
    transaction.workspaceId,
    uid,
    sessionId,
  ]);
}

export async function deleteMemberSessions(
  transaction: Transaction,
  uid: string,
  retainedSessionId?: string,
): Promise<void> {
  await transaction.query(
    'DELETE FROM refresh_tokens WHERE workspace_id = $1 AND uid = $2 AND session_id IS DISTINCT FROM $3',
    [transaction.workspaceId, uid, retainedSessionId],
  );
}
