import type { ActivityEvent } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { VEHICLE_CHILD_TABLES } from './vehicleTables';

/** Newest first. */
export async function listActivityEventsBefore(
  transaction: Transaction,
  vehicleId: string,
  beforeSequence: number,
  limit: number,
): Promise<ActivityEvent[]> {
  const { rows } = await transaction.query<ActivityEvent>(
    `SELECT ${VEHICLE_CHILD_TABLES.activityEvents.selectList}
       FROM activity_events
      WHERE workspace_id = $1 AND vehicle_id = $2 AND sequence < $3
      ORDER BY sequence DESC
      LIMIT $4`,
    [transaction.workspaceId, vehicleId, beforeSequence, limit],
  );
  return rows;
}

export async function listCommentsMentioning(
  transaction: Transaction,
  uids: readonly string[],
): Promise<ActivityEvent[]> {
  if (uids.length === 0) return [];
  const { rows } = await transaction.query<ActivityEvent>(
    `SELECT ${VEHICLE_CHILD_TABLES.activityEvents.selectList}
       FROM activity_events
      WHERE workspace_id = $1 AND type = 'comment' AND (details -> 'mentionedUids')::jsonb ?| $2`,
    [transaction.workspaceId, uids],
  );
  return rows;
}
