import { expect, it } from 'vitest';
import { logIn } from '../support/accountRequests';
import { sendRequest } from '../support/apiClient';
import { createDealership } from '../support/createDealership';
import { inviteManager } from './support/requests';
import { setUpDeployment } from './support/setUpDeployment';
import { startLookupProvider } from './support/startLookupProvider';

const { database, environment, smtpServer, startApi, startWorker } = await setUpDeployment();

it("logs a request under its response's X-Request-Id", async () => {
  const api = await startApi();

  const requestId = (await sendRequest(api.url, 'GET', '/sync/pull?since=1')).headers.get('X-Request-Id');

  expect(await api.waitForLog(requestId)).toMatchObject({ requestId, method: 'GET', path: '/sync/pull', status: 401 });
});

it("logs a failure's cause under the same request id", async () => {
  const api = await startApi();
  await database.startOutage();

  const requestId = (await sendRequest(api.url, 'GET', '/health/ready')).headers.get('X-Request-Id');

  expect(await api.waitForLog('request failed')).toMatchObject({ requestId, err: { code: 'not_ready' } });
});

it('logs no token, code or password, even at debug level and on failure', async () => {
  const provider = await startLookupProvider();
  provider.getStatus.mockResolvedValue(500);
  const settings = { LOG_LEVEL: 'debug', ...provider.environment };
  const [api, worker] = await Promise.all([startApi(settings), startWorker(settings)]);
  const { admin } = await createDealership(api);
  const { email, password, refreshToken } = admin;

  const invite = await smtpServer.waitForMessage(await inviteManager(admin));
  await admin.request('GET', `/lookup/vehicle?reg=AB12CDE&token=${admin.accessToken}`);
  await admin.request('POST', '/auth/login', password);
  await logIn(api, { email, password: 'mistyped-password' });
  await admin.request('POST', '/auth/refresh', { refreshToken });
  await admin.request('POST', '/auth/forgot-password', { email });
  const reset = { email, code: (await smtpServer.waitForMessage(email)).code, password: 'replacement-password' };
  const session = (await admin.request('POST', '/auth/reset-password', reset)).body;
  await database.startOutage();
  await admin.request('POST', '/auth/reset-password', reset);
  await worker.waitForLog('database connection failed');

  const output = (await api.sendSignal('SIGTERM')).output + (await worker.sendSignal('SIGKILL')).output;
  const secrets = [
    ...[password, 'mistyped-password', reset.password, database.password, environment.ACCESS_TOKEN_SECRET],
    ...[admin.accessToken, refreshToken, session.accessToken, session.refreshToken],
    ...[invite.code, reset.code].flatMap((code) => [code, code.replace('-', '')]),
    ...['dvsa-client-secret', 'dvsa-api-key', 'dvsa-access-token'],
  ];
  expect(output).toContain('/auth/reset-password');
  expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
});
