import type { MemberScope } from '@prepline/domain';
import type { Queryable, Transaction } from '../core/database';
import type { Identity } from '../core/tokens';
import { WORKSPACE_HEAD_COLUMNS, type WorkspaceHead } from './workspaces';

export interface Caller extends WorkspaceHead {
  member: MemberScope;
}

/** Precedes sign-in, so it crosses workspaces through a SECURITY DEFINER function. */
export async function findAccount(queryable: Queryable, email: string) {
  const { rows } = await queryable.query<{ workspaceId: string; uid: string }>(
    'SELECT workspace_id AS "workspaceId", uid FROM find_account($1)',
    [email],
  );
  return rows[0];
}

/** Finds the member and their workspace, if the member is active and the session has not been revoked. */
export async function findCaller(transaction: Transaction, { uid, sessionId }: Identity): Promise<Caller | undefined> {
  const { rows } = await transaction.query<Caller>(
    `SELECT ${WORKSPACE_HEAD_COLUMNS},
            json_build_object('uid', uid, 'role', role, 'siteIds', site_ids, 'processIds', process_ids) AS member
       FROM members JOIN workspaces USING (workspace_id)
      WHERE workspace_id = $1 AND uid = $2 AND active
        AND EXISTS (SELECT FROM refresh_tokens WHERE workspace_id = $1 AND uid = $2 AND session_id = $3)`,
    [transaction.workspaceId, uid, sessionId],
  );
  return rows[0];
}

export async function findCredential(transaction: Transaction, uid: string) {
  const { rows } = await transaction.query<{ passwordHash: string; active: boolean }>(
    `SELECT password_hash AS "passwordHash", active
       FROM credentials JOIN members USING (workspace_id, uid)
      WHERE workspace_id = $1 AND uid = $2`,
    [transaction.workspaceId, uid],
  );
  return rows[0];
}

export async function savePasswordHash(transaction: Transaction, uid: string, passwordHash: string): Promise<void> {
  await transaction.query(
    `INSERT INTO credentials (workspace_id, uid, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (workspace_id, uid) DO UPDATE SET password_hash = excluded.password_hash`,
    [transaction.workspaceId, uid, passwordHash],
  );
}

export async function deleteCredential(transaction: Transaction, uid: string): Promise<void> {
  await transaction.query('DELETE FROM credentials WHERE workspace_id = $1 AND uid = $2', [
    transaction.workspaceId,
    uid,
  ]);
}
