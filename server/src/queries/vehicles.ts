import {
  PULLED_ACTIVITY_EVENT_COUNT,
  PULLED_PARKING_FIX_COUNT,
  type ChangedVehicle,
  type PullPosition,
  type Vehicle,
  type VehicleChildren,
  type VehicleFields,
} from '@prepline/domain';
import type { Transaction } from '../core/database';
import { createJsonArraySql, saveCollectionChanges, upsertRecords, type VersionedTransaction } from './recordTable';
import { VEHICLE_CHILD_TABLES, VEHICLES_TABLE } from './vehicleTables';

const OF_VEHICLE = 'WHERE workspace_id = $1 AND vehicle_id = vehicles.id';
const { activityEvents, parkingFixes, ...unboundedTables } = VEHICLE_CHILD_TABLES;

/**
 * One row per id in $2, holding the vehicle and its children in the wire format. The subqueries around $2 to $4
 * hide their values from the planner, which then reuses one plan instead of planning nine tables at every call.
 */
const DOCUMENTS_SQL = `
  SELECT row_to_json(document)::text AS json
    FROM (SELECT ${VEHICLES_TABLE.selectList},
                 ${Object.entries(unboundedTables)
                   .map(([name, table]) => `${createJsonArraySql(table, `${OF_VEHICLE} ORDER BY id`)} AS "${name}"`)
                   .join(', ')},
                 ${createJsonArraySql(parkingFixes, `${OF_VEHICLE} ORDER BY recorded_at DESC, id LIMIT ${PULLED_PARKING_FIX_COUNT}`)} AS "parkingFixes",
                 ${createJsonArraySql(activityEvents, `${OF_VEHICLE} ORDER BY sequence DESC LIMIT (SELECT $3::integer)`, 'ORDER BY sequence')} AS "activityEvents"
            FROM vehicles
           WHERE workspace_id = $1 AND id = ANY(ARRAY(SELECT unnest($2::uuid[]))) AND version <= (SELECT $4::bigint)) document`;

interface DocumentOptions {
  activityEventCount?: number;
  /** Omits vehicles that changed after this version. */
  maxVersion?: number;
}

/** Returns each vehicle as JSON text, so that a pull passes it through without parsing it. */
export async function listVehicleDocuments(
  transaction: Transaction,
  vehicleIds: readonly string[],
  { activityEventCount = PULLED_ACTIVITY_EVENT_COUNT, maxVersion = Number.MAX_SAFE_INTEGER }: DocumentOptions = {},
): Promise<string[]> {
  if (vehicleIds.length === 0) return [];
  const { rows } = await transaction.query<{ json: string }>(DOCUMENTS_SQL, [
    transaction.workspaceId,
    vehicleIds,
    activityEventCount,
    maxVersion,
  ]);
  return rows.map((row) => row.json);
}

export async function listVehicles(
  transaction: Transaction,
  vehicleIds: readonly string[],
  options?: DocumentOptions,
): Promise<Vehicle[]> {
  return (await listVehicleDocuments(transaction, vehicleIds, options)).map((json) => JSON.parse(json) as Vehicle);
}

export async function findVehicle(transaction: Transaction, vehicleId: string): Promise<Vehicle | undefined> {
  const [vehicle] = await listVehicles(transaction, [vehicleId]);
  return vehicle;
}

export async function listActiveVehiclesByRegistration(
  transaction: Transaction,
  registrations: readonly string[],
): Promise<Pick<Vehicle, 'id' | 'registration'>[]> {
  if (registrations.length === 0) return [];
  const { rows } = await transaction.query<Pick<Vehicle, 'id' | 'registration'>>(
    `SELECT id, registration FROM vehicles WHERE workspace_id = $1 AND status <> 'archived' AND registration = ANY($2)`,
    [transaction.workspaceId, registrations],
  );
  return rows;
}

export async function listVehicleIdsInProcesses(
  transaction: Transaction,
  processIds: readonly string[],
): Promise<string[]> {
  if (processIds.length === 0) return [];
  const { rows } = await transaction.query<{ id: string }>(
    `SELECT vehicle_id AS id FROM vehicle_processes WHERE workspace_id = $1 AND process_id = ANY($2) AND state <> 'done'`,
    [transaction.workspaceId, processIds],
  );
  return rows.map((row) => row.id);
}

export async function listVehicleIdsWithOpenTimers(
  transaction: Transaction,
  uids: readonly string[],
): Promise<string[]> {
  if (uids.length === 0) return [];
  const { rows } = await transaction.query<{ id: string }>(
    'SELECT vehicle_id AS id FROM time_entries WHERE workspace_id = $1 AND uid = ANY($2) AND "end" IS NULL',
    [transaction.workspaceId, uids],
  );
  return rows.map((row) => row.id);
}

/** Reads active and archived vehicles through separate indexes, so that a first pull never scans the archive. */
export async function listChangedVehicles(
  transaction: Transaction,
  position: PullPosition,
  limit: number,
  needsJobs: boolean,
): Promise<ChangedVehicle[]> {
  const { rows } = await transaction.query<ChangedVehicle>(
    `SELECT id, version, status, site_id AS "siteId",
            array_to_json(ARRAY(SELECT json_build_object('processId', process_id) FROM jobs ${OF_VEHICLE} AND $6)) AS jobs
       FROM ((SELECT id, version, status, site_id FROM vehicles
               WHERE workspace_id = $1 AND status <> 'archived' AND (version, id) > ($2, $3)
               ORDER BY version, id LIMIT $5)
             UNION ALL
             (SELECT id, version, status, site_id FROM vehicles
               WHERE workspace_id = $1 AND status = 'archived' AND version >= greatest($2, $4::bigint + 1)
                 AND (version > $2 OR id > $3)
               ORDER BY version, id LIMIT $5)) vehicles
      ORDER BY version, id
      LIMIT $5`,
    [transaction.workspaceId, position.vehicleVersion, position.vehicleId, position.baseVersion, limit, needsJobs],
  );
  return rows;
}

function omitChildren({
  processes,
  jobs,
  timeEntries,
  damageItems,
  media,
  parkingFixes,
  holds,
  activityEvents,
  ...fields
}: Vehicle): VehicleFields {
  return fields;
}

function hasChangedFields(previous: Vehicle | undefined, vehicle: Vehicle): boolean {
  const fields = Object.keys(omitChildren(vehicle)) as (keyof VehicleFields)[];
  return fields.some((field) => field !== 'updatedAt' && vehicle[field] !== previous?.[field]);
}

/** For vehicles of which only the children changed. It avoids sending and parsing their fields. */
async function updateVehicleVersions(transaction: VersionedTransaction, vehicles: readonly Vehicle[]): Promise<void> {
  if (vehicles.length === 0) return;
  await transaction.query(
    `UPDATE vehicles SET version = $2, updated_at = input.updated_at
       FROM unnest($3::uuid[], $4::timestamptz[]) input (id, updated_at)
      WHERE workspace_id = $1 AND vehicles.id = input.id AND vehicles.id = ANY($3)`,
    [
      transaction.workspaceId,
      transaction.version,
      vehicles.map(({ id }) => id),
      vehicles.map(({ updatedAt }) => updatedAt),
    ],
  );
}

/** Makes phones pull the vehicles again, without counting as activity on them. */
export async function markVehiclesChanged(
  transaction: VersionedTransaction,
  vehicleIds: readonly string[],
): Promise<void> {
  if (vehicleIds.length === 0) return;
  await transaction.query('UPDATE vehicles SET version = $2 WHERE workspace_id = $1 AND id = ANY($3)', [
    transaction.workspaceId,
    transaction.version,
    vehicleIds,
  ]);
}

/** `previousVehicles` holds the loaded version of each of `vehicles` that already existed. */
export async function saveVehicles(
  transaction: VersionedTransaction,
  previousVehicles: readonly Vehicle[],
  vehicles: readonly Vehicle[],
): Promise<void> {
  const previousById = new Map(previousVehicles.map((vehicle) => [vehicle.id, vehicle]));
  const editedVehicles = new Set(vehicles.filter((vehicle) => hasChangedFields(previousById.get(vehicle.id), vehicle)));
  await Promise.all([
    upsertRecords(transaction, VEHICLES_TABLE, [...editedVehicles].map(omitChildren)),
    updateVehicleVersions(
      transaction,
      vehicles.filter((vehicle) => !editedVehicles.has(vehicle)),
    ),
    saveCollectionChanges<VehicleChildren>(transaction, VEHICLE_CHILD_TABLES, previousVehicles, vehicles),
  ]);
}
