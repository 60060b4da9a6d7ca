import { randomUUID } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import { parseCronItem } from 'graphile-worker';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { pruneExpiredRecords } from '../../src/services/maintenance';
import { issueCode } from '../../src/services/oneTimeCodes';
import { TASKS } from '../../src/tasks';
import { startWorker } from '../../src/tasks/startWorker';
import { createMediaScenario, listStoredFileNames } from '../support/media';
import { startTestServer } from '../support/startTestServer';

const SCHEDULED_TASKS = TASKS.filter((task) => task.schedule);

const server = await startTestServer();
const { dependencies, executeSql } = server;
afterAll(() => server.stop());

const hasRows = async (table) => (await executeSql(`SELECT FROM ${table}`)).rowCount > 0;

/** Adds at least one row to every table that is pruned. */
async function seedRecords() {
  const scenario = await createMediaScenario(server);
  await dependencies.database.write(scenario.workspaceId, (transaction) =>
    issueCode(
      transaction,
      dependencies.config,
      { purpose: 'password_reset', email: scenario.admin.email },
      randomUUID(),
    ),
  );
  await executeSql('INSERT INTO worker_heartbeats VALUES (gen_random_uuid(), now())');
  return scenario;
}

it.each([
  ['deletes', 'refresh_tokens', 'expires_at', '-1 minute'],
  ['keeps', 'refresh_tokens', 'expires_at', '+10 minutes'],
  ['deletes', 'one_time_codes', 'expires_at', '-1 minute'],
  ['keeps', 'one_time_codes', 'expires_at', '+10 minutes'],
  ['deletes', 'operation_results', 'created_at', '-121 days'],
  ['keeps', 'operation_results', 'created_at', '-119 days'],
  ['deletes', 'rate_limits', 'resets_at', '-1 minute'],
  ['keeps', 'rate_limits', 'resets_at', '+10 minutes'],
  ['deletes', 'worker_heartbeats', 'expires_at', '-1 minute'],
  ['keeps', 'worker_heartbeats', 'expires_at', '+10 minutes'],
])('%s %s whose %s is now %s', async (expectedOutcome, table, column, offset) => {
  await seedRecords();
  await executeSql(`UPDATE ${table} SET ${column} = now() + $1`, [offset]);

  await pruneExpiredRecords(dependencies);

  expect(await hasRows(table)).toBe(expectedOutcome === 'keeps');
});

it.each(SCHEDULED_TASKS)('schedules $name once a day', ({ name, schedule }) => {
  const { match } = parseCronItem({ task: name, match: schedule });
  const minutes = Array.from({ length: 1440 }, (_, index) => ({ min: index % 60, hour: Math.floor(index / 60) }));

  expect(minutes.filter((time) => match({ ...time, date: 9, month: 1, dow: 6 }))).toHaveLength(1);
});

it('runs the scheduled tasks that fell due while no worker was running', async () => {
  const scenario = await seedRecords();
  const { mediaId } = await scenario.addVoiceDraft();
  const orphanPath = dependencies.mediaStorage.getPath(`${scenario.workspaceId}/orphan`);
  await writeFile(orphanPath, '');
  await utimes(orphanPath, 0, 0);
  await executeSql(`UPDATE refresh_tokens SET expires_at = '2020-01-01Z'`);
  await executeSql(
    `INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since) SELECT unnest($1::text[]), '2020-01-01Z'`,
    [SCHEDULED_TASKS.map((task) => task.name)],
  );

  onTestFinished((await startWorker(dependencies)).stop);

  await expect.poll(() => hasRows('refresh_tokens')).toBe(false);
  await expect.poll(() => listStoredFileNames(server)).toEqual([mediaId]);
  await expect.poll(() => hasRows('graphile_worker.jobs')).toBe(false);
});
