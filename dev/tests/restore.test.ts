import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { actions } from '@prepline/domain';
import { beforeEach, expect, it } from 'vitest';
import { runProgram } from '../../server/src/core/programs';
import { listVehicleValues } from '../../server/tests/operations/support/requests';
import { setUpDeployment } from '../../server/tests/operations/support/setUpDeployment';
import { createApiClient } from '../../server/tests/support/apiClient';
import { buildRecording, createMediaScenario } from '../../server/tests/support/media';
import { executeClusterSql } from '../../server/tests/support/testDatabase';
import { createPhone } from './support/createPhone';

const PROGRAM_TIMEOUT_MS = 60_000;

const { directory, database, environment, runCommand, startApi } = await setUpDeployment();
let api, scenario, mediaId, phone, backupDirectory;

async function createBackup() {
  backupDirectory = await mkdtemp(join(directory, 'backup-'));
  const dumpArguments = ['--format=custom', `--file=${join(backupDirectory, 'database.dump')}`, database.superuserUrl];
  await runProgram('pg_dump', dumpArguments, PROGRAM_TIMEOUT_MS);
  await cp(environment.MEDIA_DIRECTORY, join(backupDirectory, 'media'), { recursive: true });
}

/** Follows docs/deployment.md, and returns the admin's client for the restarted API. */
async function restoreBackup() {
  await api.sendSignal('SIGTERM');
  await executeClusterSql(`DROP DATABASE ${database.name} WITH (FORCE)`);
  await rm(environment.MEDIA_DIRECTORY, { recursive: true });

  await executeClusterSql(`CREATE DATABASE ${database.name} OWNER ${database.name} TEMPLATE template0 ENCODING 'UTF8'`);
  const restoreArguments = [`--dbname=${database.superuserUrl}`, join(backupDirectory, 'database.dump')];
  await runProgram('pg_restore', ['--single-transaction', ...restoreArguments], PROGRAM_TIMEOUT_MS);
  await cp(join(backupDirectory, 'media'), environment.MEDIA_DIRECTORY, { recursive: true });
  expect(await runCommand('rotate-sync-epochs')).toMatchObject({ exitCode: 0 });

  // The new process has another port, which a phone reads from `api` when it restarts.
  Object.assign(api, await startApi());
  await phone.restart();
  return createApiClient(api.url, scenario.admin);
}

const submitCheckIn = (registration) =>
  phone.submit(actions.checkInVehicle(randomUUID(), { registration, siteId: scenario.siteId }));
const listPhoneRegistrations = () =>
  [...phone.getState().view.vehicles.values()].map((vehicle) => vehicle.registration).sort();

beforeEach(async () => {
  api = await startApi();
  scenario = await createMediaScenario(api);
  ({ mediaId } = await scenario.addVoiceDraft());
  phone = await createPhone(api, scenario.admin);
  await createBackup();
});

it('serves the media of the backup', async () => {
  const admin = await restoreBackup();

  expect((await admin.request('GET', `/media/${mediaId}`)).body).toBe(buildRecording().toString());
});

it('resynchronises a phone and sends its unsent work', async () => {
  await submitCheckIn('LM22HWP');
  await phone.sync();
  await submitCheckIn('WR68NDA');

  const admin = await restoreBackup();
  // Reuses the version of the phone's cursor, so that only the epoch can reveal the restore.
  await admin.performAction(actions.checkInVehicle(randomUUID(), { registration: 'PE20XUL', siteId: scenario.siteId }));
  await phone.sync();

  expect(listPhoneRegistrations()).toEqual(['AB12CDE', 'PE20XUL', 'WR68NDA']);
  expect(await listVehicleValues(admin)).toEqual(['AB12CDE', 'PE20XUL', 'WR68NDA']);
});

it('lists unsent work on a vehicle newer than the backup as not sent', async () => {
  const { id } = await scenario.checkIn({ registration: 'LM22HWP' });
  await phone.sync();
  await phone.submit(actions.recordParking(id, { bayNote: 'Bay 7' }));

  await restoreBackup();
  await phone.sync();

  expect(phone.listRejectedGroups()).toHaveLength(1);
});

it('sends the unsent work of a session newer than the backup after its member signs in again', async () => {
  phone = await createPhone(api, scenario.admin);
  await submitCheckIn('WR68NDA');

  const admin = await restoreBackup();
  await phone.sync();
  await expect.poll(phone.getSessionStatus).toBe('signed_out');
  await phone.signIn(scenario.admin);
  await phone.sync();

  expect(await listVehicleValues(admin)).toEqual(['AB12CDE', 'WR68NDA']);
});
