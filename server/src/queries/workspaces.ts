import type { SyncHead, Workspace } from '@prepline/domain';
import { CHANGE_CHANNEL } from '../core/changeFeed';
import type { Queryable, Transaction } from '../core/database';

export interface WorkspaceHead extends SyncHead {
  settingsVersion: number;
  workspace: Workspace;
}

export const WORKSPACE_HEAD_COLUMNS = `
  workspaces.epoch, workspaces.version, workspaces.settings_version AS "settingsVersion",
  json_build_object(
    'id', workspaces.workspace_id,
    'name', workspaces.name,
    'createdAt', format_timestamp(workspaces.created_at),
    'trialEndsAt', format_timestamp(trial_ends_at),
    'status', CASE WHEN status = 'trial' AND trial_ends_at <= now() THEN 'expired' ELSE status END,
    'timeZone', time_zone,
    'targetDays', target_days,
    'autoArchiveDays', auto_archive_days,
    'defaultPrepPlanId', default_prep_plan_id,
    'isSetupDismissed', is_setup_dismissed,
    'fieldUpdatedAt', workspaces.field_updated_at
  ) AS workspace`;

/** Locks the version row until commit, so that versions become visible in order and a pull skips no change. */
export async function incrementWorkspaceVersion(transaction: Transaction): Promise<WorkspaceHead | undefined> {
  const { rows } = await transaction.query<WorkspaceHead>(
    `UPDATE workspaces SET version = version + 1 WHERE workspace_id = $1 RETURNING ${WORKSPACE_HEAD_COLUMNS}`,
    [transaction.workspaceId],
  );
  return rows[0];
}

function listEditableValues(workspace: Workspace): unknown[] {
  const { name, timeZone, targetDays, autoArchiveDays, defaultPrepPlanId, isSetupDismissed, fieldUpdatedAt } =
    workspace;
  return [name, timeZone, targetDays, autoArchiveDays, defaultPrepPlanId, isSetupDismissed, fieldUpdatedAt];
}

export async function insertWorkspace(transaction: Transaction, workspace: Workspace): Promise<WorkspaceHead> {
  const { rows } = await transaction.query<WorkspaceHead>(
    `INSERT INTO workspaces (workspace_id, name, time_zone, target_days, auto_archive_days, default_prep_plan_id,
                             is_setup_dismissed, field_updated_at, created_at, trial_ends_at, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING ${WORKSPACE_HEAD_COLUMNS}`,
    [
      transaction.workspaceId,
      ...listEditableValues(workspace),
      workspace.createdAt,
      workspace.trialEndsAt,
      workspace.status,
    ],
  );
  return rows[0]!;
}

export async function updateWorkspace(transaction: Transaction, workspace: Workspace): Promise<void> {
  await transaction.query(
    `UPDATE workspaces
        SET name = $2, time_zone = $3, target_days = $4, auto_archive_days = $5, default_prep_plan_id = $6,
            is_setup_dismissed = $7, field_updated_at = $8
      WHERE workspace_id = $1`,
    [transaction.workspaceId, ...listEditableValues(workspace)],
  );
}

/** For scheduled tasks, which then open one transaction per workspace. */
export async function listWorkspaceIds(pool: Queryable): Promise<string[]> {
  const { rows } = await pool.query<{ id: string }>('SELECT list_workspace_ids() AS id');
  return rows.map((row) => row.id);
}

export function notifyChange(transaction: Transaction): void {
  transaction.notifyAfterCommit(CHANGE_CHANNEL, transaction.workspaceId);
}

/** Closes the member's event streams. */
export function notifyAccessRevoked(transaction: Transaction, uid: string): void {
  transaction.notifyAfterCommit(CHANGE_CHANNEL, `${transaction.workspaceId}/${uid}`);
}
