import type { Transaction } from '../core/database';

type ColumnType =
  'uuid' | 'uuid[]' | 'text' | 'text[]' | 'integer' | 'double precision' | 'boolean' | 'date' | 'timestamptz' | 'json';

/** A transaction that holds the workspace's version row, and stamps what it changes with `version`. */
export interface VersionedTransaction extends Transaction {
  version: number;
}

/** The SQL for a table whose rows are synced records: field `fooBar` is column `foo_bar`. */
export interface RecordTable<T> {
  name: string;
  keyFields: (keyof T & string)[];
  isVersioned: boolean;
  /** Selects every field under its wire name and in its wire format. */
  selectList: string;
  upsertSql: string;
  deleteSql: string;
}

export type CollectionTables<Collections extends Record<string, object[]>> = {
  [Name in keyof Collections]: RecordTable<Collections[Name][number]>;
};

function getColumnName(field: string): string {
  return `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}

export function describeTable<T>(
  name: string,
  keyFields: NoInfer<keyof T & string>[],
  columnTypes: NoInfer<Record<keyof T & string, ColumnType>>,
  { isVersioned = false } = {},
): RecordTable<T> {
  const entries = Object.entries<ColumnType>(columnTypes);
  // `workspace_id` is written from the transaction, never from a record.
  const inputEntries = entries.filter(([field]) => field !== 'workspaceId');
  const input = `json_to_recordset($2) AS input (${inputEntries.map(([field, type]) => `"${field}" ${type}`).join(', ')})`;
  const keyColumns = keyFields.map(getColumnName);
  const columns = [...inputEntries.map(([field]) => getColumnName(field)), ...(isVersioned ? ['version'] : [])];
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);

  return {
    name,
    keyFields,
    isVersioned,
    selectList: entries
      .map(
        ([field, type]) =>
          `${type === 'timestamptz' ? `format_timestamp(${getColumnName(field)})` : getColumnName(field)} AS "${field}"`,
      )
      .join(', '),
    upsertSql: `INSERT INTO ${name} (workspace_id, ${columns.join(', ')})
                SELECT $1, input.* ${isVersioned ? ', $3' : ''} FROM ${input}
                ON CONFLICT (workspace_id, ${keyColumns.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`,
    deleteSql: `DELETE FROM ${name} USING ${input}
                 WHERE workspace_id = $1
                   AND ${keyFields.map((field) => `${name}.${getColumnName(field)} = input."${field}"`).join(' AND ')}`,
  };
}

export async function upsertRecords<T>(
  transaction: VersionedTransaction,
  table: RecordTable<T>,
  records: readonly T[],
): Promise<void> {
  if (records.length === 0) return;
  const values = [transaction.workspaceId, JSON.stringify(records)];
  await transaction.query(table.upsertSql, table.isVersioned ? [...values, transaction.version] : values);
}

/** Writes the difference between two lists. A record that kept its identity is unchanged. */
async function saveRecordChanges<T>(
  transaction: VersionedTransaction,
  table: RecordTable<T>,
  previousRecords: readonly T[],
  records: readonly T[],
): Promise<void> {
  const getKey = (record: T) => table.keyFields.map((field) => record[field]).join();
  const previousSet = new Set(previousRecords);
  const currentSet = new Set(records);
  const changedRecords = records.filter((record) => !previousSet.has(record));
  const changedKeys = new Set(changedRecords.map(getKey));
  const deletedRecords = previousRecords.filter(
    (record) => !currentSet.has(record) && !changedKeys.has(getKey(record)),
  );

  await Promise.all([
    deletedRecords.length > 0 &&
      transaction.query(table.deleteSql, [transaction.workspaceId, JSON.stringify(deletedRecords)]),
    upsertRecords(transaction, table, changedRecords),
  ]);
}

/** Saves every collection of the given owners, such as the children of several vehicles, with one statement a table. */
export async function saveCollectionChanges<Collections extends Record<string, object[]>>(
  transaction: VersionedTransaction,
  tables: CollectionTables<Collections>,
  previousOwners: readonly NoInfer<Collections>[],
  owners: readonly NoInfer<Collections>[],
): Promise<void> {
  const writes = [];
  for (const name in tables) {
    const listRecords = (source: readonly Collections[]) => source.flatMap((owner) => owner[name]!);
    writes.push(saveRecordChanges(transaction, tables[name], listRecords(previousOwners), listRecords(owners)));
  }
  await Promise.all(writes);
}

/** A scalar subquery that returns the table's matching records as a JSON array. `clauses` starts at WHERE. */
export function createJsonArraySql(
  table: Pick<RecordTable<unknown>, 'name' | 'selectList'>,
  clauses: string,
  orderBy = '',
): string {
  return `array_to_json(ARRAY(SELECT record FROM (SELECT ${table.selectList} FROM ${table.name} ${clauses}) record ${orderBy}))`;
}
