import type { Transaction } from '../core/database';
import { CLOCK_ENTRIES_TABLE } from './clockEntries';
import { createJsonArraySql } from './recordTable';
import { VEHICLE_CHILD_TABLES, VEHICLES_TABLE } from './vehicleTables';

// Unlike a pull, this selects every activity event and parking fix.
const VEHICLE_CHILD_COLUMNS = Object.entries(VEHICLE_CHILD_TABLES).map(([name, table]) => {
  const clauses = `WHERE workspace_id = $1 AND vehicle_id = vehicles.id ORDER BY "${table.keyFields.at(-1)}"`;
  return `${createJsonArraySql(table, clauses)} AS "${name}"`;
});

const COLLECTIONS = {
  vehicles: {
    sql: `SELECT ${VEHICLES_TABLE.selectList}, ${VEHICLE_CHILD_COLUMNS.join()} FROM vehicles`,
    pageSize: 200,
  },
  clockEntries: { sql: `SELECT ${CLOCK_ENTRIES_TABLE.selectList} FROM clock_entries`, pageSize: 5000 },
};

export type PagedCollection = keyof typeof COLLECTIONS;

export interface SerialisedRecord {
  id: string;
  json: string;
}

/** The next records in id order. A null `previousId` selects the first page, and an empty page marks the end. */
export async function listRecordPage(
  transaction: Transaction,
  collection: PagedCollection,
  previousId: string | null,
): Promise<SerialisedRecord[]> {
  const { sql, pageSize } = COLLECTIONS[collection];
  const { rows } = await transaction.query<SerialisedRecord>(
    `SELECT id, row_to_json(document)::text AS json
       FROM (${sql} WHERE workspace_id = $1 AND ${previousId === null ? '$2::uuid IS NULL' : 'id > $2'}
              ORDER BY id LIMIT ${pageSize}) document
      ORDER BY id`,
    [transaction.workspaceId, previousId],
  );
  return rows;
}
