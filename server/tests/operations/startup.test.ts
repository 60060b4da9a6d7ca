import { expect, it, onTestFinished } from 'vitest';
import { logIn } from '../support/accountRequests';
import { sendRequest } from '../support/apiClient';
import { createDealership } from '../support/createDealership';
import { createOwnedDatabase } from './support/createOwnedDatabase';
import { inviteManager } from './support/requests';
import { setUpDeployment } from './support/setUpDeployment';

const { database, smtpServer, runCommand, startApi, startWorker } = await setUpDeployment();

async function createEmptyDatabaseSettings() {
  const { ownerUrl, drop } = await createOwnedDatabase();
  onTestFinished(drop);
  return { DATABASE_URL: ownerUrl };
}

async function getHealthStatuses({ url }) {
  const getStatus = async (path) => (await sendRequest(url, 'GET', path)).status;
  return { live: await getStatus('/health/live'), ready: await getStatus('/health/ready') };
}

it('serves a dealership from an empty database whose owner is not a superuser', async () => {
  const settings = await createEmptyDatabaseSettings();
  expect(await runCommand('migrate', settings)).toMatchObject({ exitCode: 0 });
  const [api] = await Promise.all([startApi(settings), startWorker(settings)]);

  const { admin, checkIn } = await createDealership(api);
  const invitee = { email: await inviteManager(admin), password: admin.password, displayName: 'Vicky Shaw' };
  const { code } = await smtpServer.waitForMessage(invitee.email);
  await sendRequest(api.url, 'POST', '/auth/accept-invite', { ...invitee, code });

  expect((await logIn(api, invitee)).status).toBe(200);
  expect((await checkIn()).registration).toBe('AB12CDE');
});

it("hashes passwords with Argon2id at OWASP's recommended cost", async () => {
  const { admin } = await createDealership(await startApi());

  const [credential] = await database.executeSql('SELECT password_hash FROM credentials WHERE uid = $1', [admin.uid]);

  expect(credential.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
});

it('accepts a repeated migrate command', async () => {
  expect(await runCommand('migrate')).toMatchObject({ exitCode: 0 });
});

it('is live and ready on a migrated database', async () => {
  expect(await getHealthStatuses(await startApi())).toEqual({ live: 200, ready: 200 });
});

it('is live but not ready before the first migration', async () => {
  const api = await startApi(await createEmptyDatabaseSettings());

  expect(await getHealthStatuses(api)).toEqual({ live: 200, ready: 503 });
});

it('is live but not ready during a database outage', async () => {
  const api = await startApi();

  await database.startOutage();

  expect(await getHealthStatuses(api)).toEqual({ live: 200, ready: 503 });
});

it('names every missing setting, with no stack trace', async () => {
  const result = await runCommand('api', { DATABASE_URL: '', ACCESS_TOKEN_SECRET: '', MEDIA_DIRECTORY: '' });

  expect(result).toEqual({
    exitCode: 1,
    output: [
      'Invalid environment variables:',
      '  DATABASE_URL: required',
      '  ACCESS_TOKEN_SECRET: required',
      '  MEDIA_DIRECTORY: required',
    ].join('\n'),
  });
});

it('explains an unreachable database in one line', async () => {
  await database.startOutage();

  expect(await runCommand('worker')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot connect to PostgreSQL at .* set DATABASE_URL\.$/),
  });
});

it('explains a port that is in use', async () => {
  const { port } = await startApi();

  const result = await runCommand('api', { PORT: port });

  expect(result).toEqual({ exitCode: 1, output: `Cannot listen on PORT ${port} (EADDRINUSE).` });
});
