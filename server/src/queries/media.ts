import type { Media } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { VEHICLE_CHILD_TABLES } from './vehicleTables';

export async function findMedia(transaction: Transaction, mediaId: string): Promise<Media | undefined> {
  const { rows } = await transaction.query<Media>(
    `SELECT ${VEHICLE_CHILD_TABLES.media.selectList} FROM media WHERE workspace_id = $1 AND id = $2`,
    [transaction.workspaceId, mediaId],
  );
  return rows[0];
}

export async function listMediaStorageKeys(transaction: Transaction): Promise<string[]> {
  const { rows } = await transaction.query<{ storageKey: string }>(
    'SELECT storage_key AS "storageKey" FROM media WHERE workspace_id = $1',
    [transaction.workspaceId],
  );
  return rows.map((row) => row.storageKey);
}

/** Media uploaded before `cutoff` that no damage item holds, or only drafts discarded before `cutoff`. */
export async function listOrphanedMedia(transaction: Transaction, cutoff: Date) {
  const { rows } = await transaction.query<Pick<Media, 'id' | 'vehicleId'>>(
    `SELECT id, vehicle_id AS "vehicleId"
       FROM media
      WHERE workspace_id = $1 AND created_at < $2
        AND NOT EXISTS (SELECT FROM damage_items
                         WHERE workspace_id = $1 AND vehicle_id = media.vehicle_id AND media.id = ANY(media_ids)
                           AND (discarded_at IS NULL OR discarded_at >= $2))`,
    [transaction.workspaceId, cutoff],
  );
  return rows;
}
