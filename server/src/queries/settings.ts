import type { Settings } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { createJsonArraySql, saveCollectionChanges, type VersionedTransaction } from './recordTable';
import { SETTING_TABLES } from './settingTables';

const SETTINGS_SQL = `SELECT ${Object.entries(SETTING_TABLES)
  .map(
    ([name, table]) =>
      `${createJsonArraySql(table, `WHERE workspace_id = $1 ORDER BY ${table.keyFields.join()}`)} AS "${name}"`,
  )
  .join(', ')}`;

export async function getSettings(transaction: Transaction): Promise<Settings> {
  const { rows } = await transaction.query<Settings>(SETTINGS_SQL, [transaction.workspaceId]);
  return rows[0]!;
}

export async function saveSettings(
  transaction: VersionedTransaction,
  previous: Settings | undefined,
  settings: Settings,
): Promise<void> {
  await saveCollectionChanges<Settings>(transaction, SETTING_TABLES, previous ? [previous] : [], [settings]);
  await transaction.query('UPDATE workspaces SET settings_version = $2 WHERE workspace_id = $1', [
    transaction.workspaceId,
    transaction.version,
  ]);
}
