import type { NewInviteInput } from '@prepline/domain';
import type { Transaction } from '../core/database';
import type { Invite } from '../schemas/team';
import { USABLE_CODE_CONDITION } from './oneTimeCodes';

export type StoredInvite = NewInviteInput & { id: string };

const INVITE_COLUMNS = 'id, email, role, site_ids AS "siteIds", process_ids AS "processIds"';

export async function listInvites(transaction: Transaction): Promise<Invite[]> {
  const { rows } = await transaction.query<Invite>(
    `SELECT ${INVITE_COLUMNS}, expires_at AS "expiresAt",
            CASE WHEN delivery_status = 'sent' AND expires_at IS NULL THEN 'expired' ELSE delivery_status END AS status
       FROM invites
       LEFT JOIN (SELECT workspace_id, email, expires_at FROM one_time_codes
                   WHERE purpose = 'invite' AND ${USABLE_CODE_CONDITION}) usable_codes USING (workspace_id, email)
      WHERE workspace_id = $1
      ORDER BY email`,
    [transaction.workspaceId],
  );
  return rows;
}

export async function findInvite(
  transaction: Transaction,
  column: 'id' | 'email',
  value: string,
): Promise<StoredInvite | undefined> {
  const { rows } = await transaction.query<StoredInvite>(
    `SELECT ${INVITE_COLUMNS} FROM invites WHERE workspace_id = $1 AND ${column} = $2`,
    [transaction.workspaceId, value],
  );
  return rows[0];
}

export async function upsertInvite(
  transaction: Transaction,
  { email, role, siteIds, processIds }: NewInviteInput,
): Promise<StoredInvite> {
  const { rows } = await transaction.query<StoredInvite>(
    `INSERT INTO invites (workspace_id, email, role, site_ids, process_ids) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (workspace_id, email) DO UPDATE
        SET role = excluded.role, site_ids = excluded.site_ids, process_ids = excluded.process_ids
     RETURNING ${INVITE_COLUMNS}`,
    [transaction.workspaceId, email, role, siteIds, processIds],
  );
  return rows[0]!;
}

export async function updateDeliveryStatus(
  transaction: Transaction,
  inviteId: string,
  status: Exclude<Invite['status'], 'expired'>,
): Promise<void> {
  await transaction.query('UPDATE invites SET delivery_status = $3 WHERE workspace_id = $1 AND id = $2', [
    transaction.workspaceId,
    inviteId,
    status,
  ]);
}

export async function deleteInvite(transaction: Transaction, inviteId: string): Promise<void> {
  await transaction.query('DELETE FROM invites WHERE workspace_id = $1 AND id = $2', [
    transaction.workspaceId,
    inviteId,
  ]);
}
