import type { Transaction } from '../../core/database';
import type { Identity } from '../../core/tokens';
import type { Dependencies } from '../../dependencies';
import { getSettings } from '../../queries/settings';
import { listRecordPage, type PagedCollection } from '../../queries/workspaceRecords';
import { getCaller, readAsMember, requireAdmin } from '../transactions';

type TransactionRunner = <T>(body: (transaction: Transaction) => Promise<T>) => Promise<T>;

async function* generateArrayItems(runTransaction: TransactionRunner, collection: PagedCollection) {
  const listPage = (previousId: string | null) =>
    runTransaction((transaction) => listRecordPage(transaction, collection, previousId));
  let separator = '';
  for (let page = await listPage(null); page.length > 0; page = await listPage(page.at(-1)!.id)) {
    yield separator + page.map((record) => record.json).join(',\n');
    separator = ',\n';
  }
}

/**
 * Authorises the export, then returns the chunks of one JSON document. Each page has its own transaction, so a slow
 * download holds no database connection.
 */
export async function exportWorkspace(dependencies: Dependencies, identity: Identity): Promise<AsyncIterable<string>> {
  const { member, workspace } = await getCaller(dependencies, identity);
  requireAdmin(member);
  const runTransaction: TransactionRunner = (body) => readAsMember(dependencies, identity, body);

  async function* generateDocument() {
    yield `{"exportedAt":"${new Date().toISOString()}",\n"workspace":${JSON.stringify(workspace)},\n"vehicles":[\n`;
    yield* generateArrayItems(runTransaction, 'vehicles');
    yield '],\n"clockEntries":[\n';
    yield* generateArrayItems(runTransaction, 'clockEntries');
    // Read last, so that it includes any site, process or member that an earlier page refers to.
    yield `],\n"settings":${JSON.stringify(await runTransaction(getSettings))}}\n`;
  }
  return generateDocument();
}
