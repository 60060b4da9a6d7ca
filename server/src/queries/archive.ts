import { addMs, isManager, MAX_SHIFT_MS, type MemberScope, type VehicleFields } from '@prepline/domain';
import type { Transaction } from '../core/database';
import type { ArchivedTime } from '../schemas/archive';
import { VEHICLE_CHILD_TABLES } from './vehicleTables';

export interface ArchivedVehicleSummary extends Pick<
  VehicleFields,
  'id' | 'siteId' | 'registration' | 'stockNo' | 'make' | 'model' | 'colour' | 'year'
> {
  archivedAt: string;
}

/** The sort key of the last row of the previous page. */
export type ArchiveCursor = [archivedAt: string, id: string];

const FIRST_PAGE_CURSOR: ArchiveCursor = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** Most recently archived first. The scope condition is `canViewVehicle` in SQL, so that every page is full. */
export async function listArchivedVehicles(
  transaction: Transaction,
  member: MemberScope,
  { searchText, cursor = FIRST_PAGE_CURSOR, limit }: { searchText: string; cursor?: ArchiveCursor; limit: number },
): Promise<ArchivedVehicleSummary[]> {
  const { rows } = await transaction.query<ArchivedVehicleSummary>(
    `SELECT id, site_id AS "siteId", registration, stock_no AS "stockNo", make, model, colour, year,
            archived_at AS "archivedAt"
       FROM vehicles
      WHERE workspace_id = $1
        AND id = ANY(ARRAY(
              SELECT id FROM vehicles
               WHERE workspace_id = $1 AND status = 'archived' AND (archived_at, id) < ($2, $3)
                 AND strpos(search_key, (SELECT create_search_key($4))) > 0
                 AND ($5 OR ((cardinality($6::uuid[]) = 0 OR site_id = ANY($6))
                             AND EXISTS (SELECT FROM jobs
                                          WHERE workspace_id = $1 AND vehicle_id = vehicles.id AND process_id = ANY($7))))
               ORDER BY archived_at DESC, id DESC
               LIMIT $8))
      ORDER BY archived_at DESC, id DESC`,
    [transaction.workspaceId, ...cursor, searchText, isManager(member), member.siteIds, member.processIds, limit],
  );
  return rows;
}

/** The entries that overlap the period. One that started over `MAX_SHIFT_MS` before it is flagged, and adds nothing. */
export async function listArchivedTimeEntries(
  transaction: Transaction,
  { start, end, uid }: { start: string; end: string; uid: string | undefined },
): Promise<ArchivedTime['timeEntries']> {
  const { rows } = await transaction.query<ArchivedTime['timeEntries'][number]>(
    `SELECT entries.*, jobs.title AS "jobTitle", registration
       FROM (SELECT ${VEHICLE_CHILD_TABLES.timeEntries.selectList} FROM time_entries
              WHERE workspace_id = $1 AND start >= $2 AND "end" >= $3 AND start < $4
                AND ($5::uuid IS NULL OR uid = $5)) entries
       JOIN vehicles ON vehicles.workspace_id = $1 AND vehicles.id = "vehicleId" AND status = 'archived'
       JOIN jobs ON jobs.workspace_id = $1 AND jobs.vehicle_id = "vehicleId" AND jobs.id = "jobId"`,
    [transaction.workspaceId, addMs(start, -MAX_SHIFT_MS), start, end, uid],
  );
  return rows;
}

export async function listIdleReadyVehicleIds(
  transaction: Transaction,
  unchangedSince: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await transaction.query<{ id: string }>(
    `SELECT id FROM vehicles WHERE workspace_id = $1 AND status = 'ready' AND updated_at <= $2 LIMIT $3`,
    [transaction.workspaceId, unchangedSince, limit],
  );
  return rows.map((row) => row.id);
}
